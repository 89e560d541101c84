export async function solveFireballFiles(
  _files: string[],
  _options: { windProfileFile?: string },
): Promise<unknown> {
  throw new Error('Not implemented');
}
