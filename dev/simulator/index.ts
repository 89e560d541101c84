export { drawText } from './frame-output.ts';
export * from './presets.ts';
export { createColor } from './radiometry.ts';
export { createRandom } from './random.ts';
export * from './sky-simulator.ts';
export * from './transients.ts';
export type * from './types.ts';
export * from './appearance.ts';
