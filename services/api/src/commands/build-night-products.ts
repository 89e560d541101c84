export async function buildNightProducts(
  _directory: string,
  _options: { outputDirectory: string; lat?: number; lon?: number },
): Promise<unknown> {
  throw new Error('Not implemented');
}
