/** Bundlers and tsx import JSON without `with { type: 'json' }`; Playwright's loader does not. */
export async function resolve(specifier, context, resolveNext) {
  const result = await resolveNext(specifier, context);
  return result.url.endsWith('.json') ? { ...result, importAttributes: { type: 'json' } } : result;
}
