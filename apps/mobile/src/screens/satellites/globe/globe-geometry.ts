import { convertVectorToEquatorial, type Vector3 } from '@nightdome/astronomy';
import { range } from 'd3-array';
import { geoCircle } from 'd3-geo';
import { feature } from 'topojson-client';
import landAtlas from 'world-atlas/land-110m.json';
import { convertToUnitVector } from './globe-projection.ts';

const GRATICULE_SPACING_DEG = 30;
const CURVE_STEP_DEG = 5;

type Topology = Parameters<typeof feature>[0];

function convertRing(coordinates: number[][]): Vector3[] {
  return coordinates.map(([lon, lat]) => convertToUnitVector({ lat, lon }));
}

/** Natural Earth's coastlines at 1:110 million. */
export function createLandRings(): Vector3[][] {
  const topology = landAtlas as unknown as Topology;
  const land = feature(
    topology,
    topology.objects.land,
  ) as GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;
  return land.features.flatMap(({ geometry }) => geometry.coordinates.flat()).map(convertRing);
}

export function createGraticuleLines(): Vector3[][] {
  const meridians = range(-180, 180, GRATICULE_SPACING_DEG).map((lon) =>
    range(-80, 81, CURVE_STEP_DEG).map((lat) => [lon, lat]),
  );
  const parallels = range(-60, 61, GRATICULE_SPACING_DEG).map((lat) =>
    range(-180, 181, CURVE_STEP_DEG).map((lon) => [lon, lat]),
  );
  return [...meridians, ...parallels].map(convertRing);
}

/** The boundary of the region where the Sun is lower than `sunAltitudeDeg`, which is at most 0. */
export function createNightRing(sunEcef: Vector3, sunAltitudeDeg: number): Vector3[] {
  const { raDeg: lon, decDeg: lat } = convertVectorToEquatorial(sunEcef);
  const createCircle = geoCircle()
    .center([lon - 180, -lat])
    .radius(90 + sunAltitudeDeg)
    .precision(CURVE_STEP_DEG);
  return convertRing(createCircle().coordinates[0]);
}
