export * from './decode-frame.ts';
export * from './encode-frame.ts';
export * from './frame.ts';
export * from './release-pixels.ts';
