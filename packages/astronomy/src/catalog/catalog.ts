import type { Vector3 } from '../math/vectors.ts';
import { convertEquatorialToVector, type EquatorialDirection } from '../sky/directions.ts';
import constellationData from './constellations.generated.json';
import starData from './stars.generated.json';

export interface CatalogStar extends EquatorialDirection {
  directionJ2000: Vector3;
  magnitude: number;
  /** B−V colour index. */
  colorIndex: number;
  name: string | null;
}

export interface Constellation {
  /** IAU abbreviation. Serpens has two entries. */
  id: string;
  name: string;
  /** 1 for the most prominent figures, 3 for the faintest. */
  rank: number;
  labelJ2000: Vector3;
  /** Polylines of the figure. */
  linesJ2000: Vector3[][];
}

let stars: CatalogStar[] | undefined;
let constellations: Constellation[] | undefined;

function convertPairToVector([raDeg, decDeg]: number[]): Vector3 {
  return convertEquatorialToVector({ raDeg, decDeg });
}

/** All stars to magnitude 6, brightest first. */
export function getCatalogStars(): readonly CatalogStar[] {
  const names: Record<string, string | undefined> = starData.names;
  stars ??= starData.rows.map(([raDeg, decDeg, magnitude, colorIndex], index) => ({
    raDeg,
    decDeg,
    directionJ2000: convertEquatorialToVector({ raDeg, decDeg }),
    magnitude,
    colorIndex,
    name: names[index] ?? null,
  }));
  return stars;
}

export function getConstellations(): readonly Constellation[] {
  constellations ??= constellationData.map(({ id, name, rank, label, lines }) => ({
    id,
    name,
    rank,
    labelJ2000: convertPairToVector(label),
    linesJ2000: lines.map((line) => line.map(convertPairToVector)),
  }));
  return constellations;
}
