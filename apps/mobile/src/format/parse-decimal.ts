const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
/** "1,200" and "1.200" each mean 1200 in some regions and 1.2 in others. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/** Parses a typed number with a decimal point or comma; null if empty, malformed or ambiguous. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/(\d)[ '’](?=\d{3}(\D|$))/g, '$1')
    .replace(',', '.')
    .trim();
  const isValid = DECIMAL_PATTERN.test(normalizedText) && !AMBIGUOUS_PATTERN.test(normalizedText);
  return isValid ? Number(normalizedText) : null;
}
