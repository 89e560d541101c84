import { stat } from 'node:fs/promises';
import { ApiError, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@nightdome/contracts';
import sharp from 'sharp';
import { type ExifValues, readExifValues } from './exif-values.ts';

const FILE_EXTENSIONS: Record<string, string | undefined> = {
  jpeg: 'jpg',
  png: 'png',
  tiff: 'tif',
  webp: 'webp',
  gif: 'gif',
};

export interface ImageInspection extends ExifValues {
  fileExtension: string;
  width: number;
  height: number;
  /** False when a browser would show the file black, rotated or not at all. */
  isDisplayable: boolean;
}

/**
 * Reads the header of an image without decoding its pixels.
 * Throws `NOT_AN_IMAGE` for an unsupported format and `IMAGE_TOO_LARGE` past the size limits.
 */
export async function inspectImage(input: Buffer | string): Promise<ImageInspection> {
  const byteCount = typeof input === 'string' ? (await stat(input)).size : input.length;
  if (byteCount === 0) throw new ApiError('NOT_AN_IMAGE', 'Not an image: the file has 0 bytes');
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new ApiError('IMAGE_TOO_LARGE', `Image exceeds the limit of ${MAX_IMAGE_BYTES} bytes`);
  }
  const metadata = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  const fileExtension = metadata && FILE_EXTENSIONS[metadata.format];
  if (!metadata || !fileExtension) {
    throw new ApiError('NOT_AN_IMAGE', 'Not an image: expected JPEG, PNG, TIFF, WebP or GIF data');
  }
  const { width, height, depth, orientation = 1, exif } = metadata;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `Image of ${width}x${height} exceeds the limit of ${MAX_IMAGE_PIXELS} pixels`,
    );
  }
  const isDisplayable = depth === 'uchar' && fileExtension !== 'tif' && orientation === 1;
  return { fileExtension, width, height, isDisplayable, ...readExifValues(exif) };
}
