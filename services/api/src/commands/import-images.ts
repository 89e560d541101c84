export async function importImages(
  _directory: string,
  _options: { cameraId: string },
): Promise<unknown> {
  throw new Error('Not implemented');
}
