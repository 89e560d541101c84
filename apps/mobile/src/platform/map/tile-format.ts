export const TILE_SIZE_DEG = 5;
/** Tiles are loaded in square packs of this size. */
export const PACK_SIZE_DEG = 45;
/** Decimal places of a coordinate. 0.01° matches the accuracy of the coastlines. */
export const COORDINATE_PRECISION = 2;

/** Every shape is an encoded polyline. Absent layers are empty. */
export interface EncodedTile {
  land?: string[];
  lakes?: string[];
  borders?: string[];
  towns?: {
    positions: string;
    names: string[];
    /** One base-36 digit for each town: the binary logarithm of its population. */
    ranks: string;
  };
}

export type TilePack = Partial<Record<string, EncodedTile>>;

/** Names the cell of `sizeDeg` that contains a point, as its column and row from the south-west. */
export function getCellKey(lon: number, lat: number, sizeDeg: number): string {
  const eastDeg = (((lon + 180) % 360) + 360) % 360;
  return `${Math.floor(eastDeg / sizeDeg)}-${Math.floor((lat + 90) / sizeDeg)}`;
}
