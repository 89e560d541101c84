export * from './frame-analyzer.ts';
export * from './types.ts';
export { getMidExposureMs } from './frame-scene.ts';
