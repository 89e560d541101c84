export * from './frame-analyzer.ts';
export * from './types.ts';
