import type { GroundPoint, PixelPoint } from '@nightdome/contracts';
import { geoDistance, geoMercator } from 'd3-geo';

const PADDING_PT = 40;
const MAX_LATITUDE_DEG = 89;
const EARTH_MEAN_RADIUS_KM = 6371;
/** The smallest focus, as the latitude either side of its first point. */
const MIN_FOCUS_RADIUS_DEG = 0.01;

/** A Mercator view. `west` to `east` is continuous, so either may lie beyond ±180°. */
export interface MapViewport {
  width: number;
  height: number;
  bounds: { west: number; south: number; east: number; north: number };
  /** At the centre. */
  kmPerPoint: number;
  projectPoint(point: GroundPoint): PixelPoint;
}

function convertToPosition({ lat, lon }: GroundPoint): [number, number] {
  return [lon, Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat))];
}

export function getGroundDistanceKm(a: GroundPoint, b: GroundPoint): number {
  return EARTH_MEAN_RADIUS_KM * geoDistance([a.lon, a.lat], [b.lon, b.lat]);
}

export function fitViewport(points: GroundPoint[], width: number, height: number): MapViewport {
  const [lon, lat] = convertToPosition(points[0]);
  const coordinates = [
    ...points.map(convertToPosition),
    [lon, lat - MIN_FOCUS_RADIUS_DEG],
    [lon, lat + MIN_FOCUS_RADIUS_DEG],
  ];
  const projection = geoMercator()
    .rotate([-lon, 0])
    .fitExtent(
      [
        [PADDING_PT, PADDING_PT],
        [width - PADDING_PT, height - PADDING_PT],
      ],
      { type: 'MultiPoint', coordinates },
    );
  const unproject = (x: number, y: number): [number, number] =>
    projection.invert?.([x, y]) ?? [lon, lat];
  const center = unproject(width / 2, height / 2);
  const halfWidthDeg = (90 * width) / (Math.PI * projection.scale());
  return {
    width,
    height,
    bounds: {
      west: center[0] - halfWidthDeg,
      south: unproject(0, height)[1],
      east: center[0] + halfWidthDeg,
      north: unproject(0, 0)[1],
    },
    kmPerPoint: EARTH_MEAN_RADIUS_KM * geoDistance(center, unproject(width / 2 + 1, height / 2)),
    projectPoint(point) {
      const [x, y] = projection(convertToPosition(point)) ?? [0, 0];
      return { x, y };
    },
  };
}
