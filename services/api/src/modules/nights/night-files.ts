import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { ProductPaths } from '@nightdome/imaging';
import { createMediaKey, getMediaPath } from '../media/media-files.ts';
import type { NightRow } from './tables.ts';

export type NightLocation = Pick<NightRow, 'cameraId' | 'date'>;

export function getProductDirectory(dataDirectory: string, night: NightLocation): string {
  return getMediaPath(dataDirectory, createMediaKey(night.cameraId, night.date, 'products', ''));
}

/** Beside the night's media, so that it is deleted with the camera. No address is signed for it. */
export function getWorkDirectory(dataDirectory: string, night: NightLocation): string {
  return path.join(getProductDirectory(dataDirectory, night), '../work');
}

/** Applies `resolveFileName` to the file name of each product of `version`. */
export function mapProductFiles(
  version: number,
  resolveFileName: (fileName: string) => string,
): Required<ProductPaths> {
  return {
    keogram: resolveFileName(`${version}-keogram.jpg`),
    keogramThumbnail: resolveFileName(`${version}-keogram-thumbnail.jpg`),
    startrails: resolveFileName(`${version}-startrails.jpg`),
    startrailsThumbnail: resolveFileName(`${version}-startrails-thumbnail.jpg`),
    timelapse: resolveFileName(`${version}-timelapse.mp4`),
  };
}

/** Removes all but `retainedVersions` of the products, and the files of interrupted builds. */
export async function removeOldProducts(
  dataDirectory: string,
  night: NightLocation,
  retainedVersions: Array<number | null>,
): Promise<void> {
  const directory = getProductDirectory(dataDirectory, night);
  const retainedNames = retainedVersions.flatMap((version) =>
    version === null ? [] : Object.values(mapProductFiles(version, String)),
  );
  for (const fileName of await readdir(directory)) {
    if (!retainedNames.includes(fileName))
      await rm(path.join(directory, fileName), { force: true });
  }
}

export function removeWorkDirectory(dataDirectory: string, night: NightLocation): Promise<void> {
  return rm(getWorkDirectory(dataDirectory, night), { recursive: true, force: true });
}
