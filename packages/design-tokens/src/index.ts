export * from './logo.ts';
export * from './metrics.ts';
export * from './palette.ts';
export * from './palettes/dark.ts';
export * from './palettes/light.ts';
export * from './palettes/red.ts';
export * from './typography.ts';
