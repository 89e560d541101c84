export * from './subframe-stacker.ts';
export * from './yuv-image.ts';
