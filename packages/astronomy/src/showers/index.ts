export * from './find-meteor-shower.ts';
export * from './shower-catalog.ts';
