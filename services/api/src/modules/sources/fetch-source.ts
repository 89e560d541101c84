import { setTimeout } from 'node:timers/promises';
import type { ApiError, CameraKind } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { type FetchedImage, fetchImage, type FetchOptions } from './fetch-image.ts';

/** Allsky's FTP upload deletes the picture just before it renames the new one. */
const NOT_FOUND_RETRY_DELAY_MS = 500;

export interface SourceAddress {
  kind: CameraKind;
  imageUrl?: string | null;
  baseUrl?: string | null;
  certificateFingerprint?: string | null;
}

/** Where the picture may be, in order. Each is tried only when the one before it is missing. */
function listCandidateUrls({ imageUrl, baseUrl }: SourceAddress): string[] {
  if (imageUrl) return [imageUrl, imageUrl];
  if (!baseUrl) return [];
  const base = new URL(baseUrl);
  base.pathname = base.pathname.replace(/\/*$/, '/');
  // The last path serves owners who entered only the host, or the address of one of its pages.
  const paths = ['latestimage', 'images/latest.jpg', '/indi-allsky/latestimage'];
  return [...new Set(paths.map((path) => new URL(path, base).href))];
}

/** The current picture of a camera; null when it is unchanged or the camera has no address. */
export async function fetchSource(
  { config, shutdownSignal }: ServerContext,
  address: SourceAddress,
  request: Pick<FetchOptions, 'timeoutMs' | 'validators'>,
): Promise<FetchedImage | null> {
  const urls = listCandidateUrls(address);
  for (const [index, url] of urls.entries()) {
    if (url === urls[index - 1]) await setTimeout(NOT_FOUND_RETRY_DELAY_MS);
    try {
      return await fetchImage(url, {
        ...request,
        signal: shutdownSignal,
        allowedNetworks: config.allowedPrivateNetworks,
        pinnedFingerprint: address.certificateFingerprint ?? null,
      });
    } catch (error) {
      if ((error as ApiError).code !== 'SOURCE_NOT_FOUND' || index === urls.length - 1) throw error;
    }
  }
  return null;
}
