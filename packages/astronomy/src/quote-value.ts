const MAX_QUOTED_LENGTH = 40;

/** Quotes the start of `value` for an error message. */
export function quoteValue(value: unknown): string {
  return JSON.stringify(String(value).slice(0, MAX_QUOTED_LENGTH));
}
