export * from './declination.ts';
export * from './device-orientation.ts';
export * from './pinhole-camera.ts';
export { getRotationAngleDeg } from './quaternion.ts';
