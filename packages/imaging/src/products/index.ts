export * from './add-product-frame.ts';
export * from './build-night-products.ts';
export { findCoverageGaps } from './frame-timeline.ts';
export type { ProductFrameFile, ProductWorkspace } from './product-frame.ts';
