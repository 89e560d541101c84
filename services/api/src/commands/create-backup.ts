export async function createBackup(_directory: string): Promise<unknown> {
  throw new Error('Not implemented');
}
