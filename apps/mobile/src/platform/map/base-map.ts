import { decode } from '@googlemaps/polyline-codec';
import type { GroundPoint } from '@nightdome/contracts';
import { cross, range, sort } from 'd3-array';
import type { MapMarker } from '../map-view.ts';
import type { MapViewport } from './map-viewport.ts';
import {
  COORDINATE_PRECISION,
  type EncodedTile,
  getCellKey,
  PACK_SIZE_DEG,
  TILE_SIZE_DEG,
} from './tile-format.ts';
import { TILE_PACK_IMPORTS } from './tiles/index.ts';

export interface BaseMap extends Record<'land' | 'lakes' | 'shores' | 'borders', GroundPoint[][]> {
  /** Identifies the loaded region. */
  key: string;
  /** The largest first. */
  towns: MapMarker[];
}

function decodeShape(encoded: string): GroundPoint[] {
  return decode(encoded, COORDINATE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

function isTileEdge(a: GroundPoint, b: GroundPoint): boolean {
  return (
    (a.lat === b.lat && a.lat % TILE_SIZE_DEG === 0) ||
    (a.lon === b.lon && a.lon % TILE_SIZE_DEG === 0)
  );
}

/** The parts of `ring` that are real shoreline, not cuts along the tile's edge. */
function extractShores(ring: GroundPoint[]): GroundPoint[][] {
  const shores = [[ring[0]]];
  ring.forEach((point, index) => {
    const nextPoint = ring[(index + 1) % ring.length];
    if (isTileEdge(point, nextPoint)) shores.push([]);
    shores[shores.length - 1].push(nextPoint);
  });
  return shores.filter((shore) => shore.length > 1);
}

function decodeTowns({ towns }: EncodedTile): (MapMarker & { rank: number })[] {
  if (!towns) return [];
  return decodeShape(towns.positions).map((position, index) => ({
    ...position,
    kind: 'town',
    label: towns.names[index],
    rank: parseInt(towns.ranks[index], 36),
  }));
}

async function loadTile(lon: number, lat: number): Promise<EncodedTile> {
  const pack = await TILE_PACK_IMPORTS[getCellKey(lon, lat, PACK_SIZE_DEG)]?.();
  return pack?.default[getCellKey(lon, lat, TILE_SIZE_DEG)] ?? {};
}

function listTileOrigins(minDeg: number, maxDeg: number): number[] {
  return range(Math.floor(minDeg / TILE_SIZE_DEG) * TILE_SIZE_DEG, maxDeg, TILE_SIZE_DEG);
}

export async function loadBaseMap({
  west,
  south,
  east,
  north,
}: MapViewport['bounds']): Promise<BaseMap> {
  const tiles = await Promise.all(
    cross(listTileOrigins(west, east), listTileOrigins(south, north), loadTile),
  );
  const [land, lakes, borders] = (['land', 'lakes', 'borders'] as const).map((layer) =>
    tiles.flatMap((tile) => tile[layer]?.map(decodeShape) ?? []),
  );
  return {
    key: [west, south, east, north].join(),
    land,
    lakes,
    borders,
    shores: [...land, ...lakes].flatMap(extractShores),
    towns: sort(tiles.flatMap(decodeTowns), ({ rank }) => -rank),
  };
}
