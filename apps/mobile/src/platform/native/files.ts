import { downloadFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { REQUEST_TIMEOUT_MS } from '../../services/api-client.ts';
import { createResponseError, RequestError } from '../../services/request-error.ts';

/** Removes a file or a directory tree, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Resolves to the size of the file in bytes. */
export async function downloadToPath(url: string, path: string): Promise<number> {
  const { statusCode, bytesWritten } = await downloadFile({
    fromUrl: url,
    toFile: path,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    readTimeout: REQUEST_TIMEOUT_MS,
  }).promise.catch((cause: Error) =>
    Promise.reject(new RequestError('NETWORK_UNREACHABLE', cause.message)),
  );
  if (statusCode !== 200) throw createResponseError(statusCode);
  return bytesWritten;
}
