export * from './illumination.ts';
export * from './overhead.ts';
export type { ElementSet } from './parsing/element-set.ts';
export * from './parsing/orbit-file.ts';
export { OrbitFileError } from './parsing/records.ts';
export * from './passes.ts';
export * from './path-interpolation.ts';
export {
  createOrbit,
  EARTH_GRAVITATIONAL_PARAMETER_KM3_S2,
  getSiderealAngleRad,
  type Orbit,
  propagateOrbit,
} from './propagation.ts';
export * from './satellite-catalog.ts';
export * from './satellite-paths.ts';
export * from './streak-fit.ts';
export * from './streak-matching.ts';
