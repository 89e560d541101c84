export * from './circular-orbit.ts';
export * from './orbit-source.ts';
export * from './passing-elements.ts';
export * from './sample-catalog.ts';
