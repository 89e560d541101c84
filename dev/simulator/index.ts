export * from './appearance.ts';
export { drawText } from './frame-output.ts';
export * from './presets.ts';
export { createRandom } from './random.ts';
export * from './sky-simulator.ts';
export * from './transients.ts';
export type * from './types.ts';
