import { createMediaKey } from '../media/media-files.ts';
import type { ImageRow } from './tables.ts';

export interface ImageKeys {
  /** The file as the camera sent it. */
  frameKey: string;
  /** The full-size file that a screen can show: the original, or else its rendition. */
  displayKey: string;
  thumbnailKey: string;
}

export function getImageKeys({
  id,
  cameraId,
  nightDate,
  fileExtension,
  isDisplayable,
}: Pick<ImageRow, 'id' | 'cameraId' | 'nightDate' | 'fileExtension' | 'isDisplayable'>): ImageKeys {
  const frameKey = createMediaKey(cameraId, nightDate, 'frames', `${id}.${fileExtension}`);
  return {
    frameKey,
    displayKey: isDisplayable
      ? frameKey
      : createMediaKey(cameraId, nightDate, 'renditions', `${id}.jpg`),
    thumbnailKey: createMediaKey(cameraId, nightDate, 'thumbnails', `${id}.jpg`),
  };
}
