export async function analyzeImages(_manifestFile: string): Promise<unknown> {
  throw new Error('Not implemented');
}
