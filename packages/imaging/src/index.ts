export * from './analysis/index.ts';
export * from './capture/index.ts';
export * from './frames/index.ts';
export * from './inspection/index.ts';
export * from './nowcast/index.ts';
export * from './products/index.ts';
