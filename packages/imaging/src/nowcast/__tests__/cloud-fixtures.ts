import { CLOUD_GRID_SIZE, type CloudGrid } from '@nightdome/contracts';
import { range } from 'd3-array';

/** An oriented grid of a layer whose cloud is given at east and north offsets in layer heights. */
export function createCloudGrid(getCloudPct: (east: number, north: number) => number): CloudGrid {
  const cells = range(CLOUD_GRID_SIZE ** 2).map((index) => {
    const eastRad = Math.PI * (0.5 - ((index % CLOUD_GRID_SIZE) + 0.5) / CLOUD_GRID_SIZE);
    const northRad =
      Math.PI * (0.5 - (Math.floor(index / CLOUD_GRID_SIZE) + 0.5) / CLOUD_GRID_SIZE);
    const zenithAngleRad = Math.hypot(eastRad, northRad);
    const scale = Math.tan(zenithAngleRad) / zenithAngleRad;
    return zenithAngleRad > 1.45
      ? null
      : Math.round(getCloudPct(eastRad * scale, northRad * scale));
  });
  return { isOriented: true, cells };
}

/** Overcast with a wavy edge that moves 0.15 heights a minute and reaches the zenith at minute 0. */
export function createFrontGrid(fromAzimuthDeg: number, minute: number): CloudGrid {
  const [sine, cosine] = [Math.sin, Math.cos].map((project) =>
    project((fromAzimuthDeg * Math.PI) / 180),
  );
  return createCloudGrid((east, north) => {
    const depth =
      east * sine +
      north * cosine +
      0.15 * minute +
      0.4 * Math.sin(2 * (east * cosine - north * sine));
    return 50 + 50 * Math.tanh(3 * depth);
  });
}
