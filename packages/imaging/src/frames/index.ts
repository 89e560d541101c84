export * from './decode-frame.ts';
export * from './encode-frame.ts';
export * from './frame.ts';
