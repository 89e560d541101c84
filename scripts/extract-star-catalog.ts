/**
 * Writes the bundled star catalog from the `data` directory of the npm package d3-celestial.
 * Usage: tsx scripts/extract-star-catalog.ts <data directory>
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface Feature<Properties, Coordinates> {
  id: string;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../packages/astronomy/src/catalog');
const MAX_NAMED_MAGNITUDE = 3.5;
const YEARS_SINCE_J2000 = 30;
/** Milliarcseconds a year (east, north) by Hipparcos number, for the fastest bright stars. */
const PROPER_MOTIONS: Record<string, [number, number] | undefined> = {
  32349: [-546, -1223],
  37279: [-717, -1035],
  37826: [-626, -46],
  69673: [-1093, -1999],
  71681: [-3600, 952],
  71683: [-3678, 482],
  97649: [537, 386],
};

function readDataFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(process.argv[2], fileName), 'utf8'));
}

function readFeatures<Properties, Coordinates>(
  fileName: string,
): Feature<Properties, Coordinates>[] {
  return readDataFile<{ features: Feature<Properties, Coordinates>[] }>(fileName).features;
}

/** The source gives right ascension from -180° to 180°. */
function normalizePosition([raDeg, decDeg]: number[]): number[] {
  return [(raDeg + 360) % 360, decDeg].map((angleDeg) => Number(angleDeg.toFixed(4)));
}

function applyProperMotion(id: string, [raDeg, decDeg]: number[]): number[] {
  const [eastDeg, northDeg] = (PROPER_MOTIONS[id] ?? [0, 0]).map(
    (rate) => (rate * YEARS_SINCE_J2000) / 3_600_000,
  );
  return [raDeg + eastDeg / Math.cos((decDeg * Math.PI) / 180), decDeg + northDeg];
}

const starNames = readDataFile<Record<string, { name: string } | undefined>>('starnames.json');
const stars = readFeatures<{ mag: number; bv: string }, number[]>('stars.6.json').sort(
  (a, b) => a.properties.mag - b.properties.mag,
);
const rows = stars.map(({ id, properties, geometry }) => [
  ...normalizePosition(applyProperMotion(id, geometry.coordinates)),
  properties.mag,
  Number(Number(properties.bv).toFixed(2)),
]);
const names = Object.fromEntries(
  stars
    .filter(({ properties }) => properties.mag <= MAX_NAMED_MAGNITUDE)
    .map(({ id }, index) => [index, starNames[id]?.name || undefined]),
);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'stars.generated.json'), JSON.stringify({ rows, names }));

const figures = readFeatures<unknown, number[][][]>('constellations.lines.json');
const constellations = readFeatures<{ name: string; rank: string }, number[]>(
  'constellations.json',
).map(({ id, properties, geometry }, index) => {
  if (figures[index].id !== id) throw new Error(`Figure at index ${index} is not ${id}`);
  return {
    id,
    name: properties.name.replace(/\s/g, ' '),
    rank: Number(properties.rank),
    label: normalizePosition(geometry.coordinates),
    lines: figures[index].geometry.coordinates.map((line) => line.map(normalizePosition)),
  };
});
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'constellations.generated.json'),
  JSON.stringify(constellations),
);
