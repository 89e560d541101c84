export * from './apply-nowcast.ts';
export * from './cloud-history.ts';
export * from './forecast-cloud.ts';
