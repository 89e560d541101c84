export * from './path-interpolation.ts';
