import { convertAxiosError, REQUEST_TIMEOUT_MS } from '@nightdome/mobile/services/api-client.ts';
import { RequestError } from '@nightdome/mobile/services/request-error.ts';
import axios, { isCancel, type AxiosError } from 'axios';

/** The timeout applies to a stalled transfer, so a large file on a slow link still completes. */
export async function downloadBlob(url: string): Promise<Blob> {
  const controller = new AbortController();
  let timer: number | undefined;
  const restartTimeout = (): void => {
    window.clearTimeout(timer);
    timer = window.setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  };
  restartTimeout();
  try {
    const response = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal: controller.signal,
      onDownloadProgress: restartTimeout,
    });
    return response.data;
  } catch (cause) {
    throw isCancel(cause)
      ? new RequestError('REQUEST_TIMEOUT', `Download stalled for ${REQUEST_TIMEOUT_MS} ms`)
      : convertAxiosError(cause as AxiosError);
  } finally {
    window.clearTimeout(timer);
  }
}
