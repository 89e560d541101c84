export type { ExifTime } from './exif-values.ts';
export * from './inspect-image.ts';
export * from './placard.ts';
