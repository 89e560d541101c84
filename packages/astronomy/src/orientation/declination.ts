import type { Site } from '@nightdome/contracts';
import geomagnetism from 'geomagnetism';

/** True azimuth of magnetic north, from the World Magnetic Model; extrapolated after its expiry. */
export function getMagneticDeclinationDeg({ lat, lon }: Site, timeMs: number): number {
  return geomagnetism.model(new Date(timeMs), { allowOutOfBoundsModel: true }).point([lat, lon])
    .decl;
}
