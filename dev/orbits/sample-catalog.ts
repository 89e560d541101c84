import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  EARTH_EQUATORIAL_RADIUS_KM,
  type ElementSet,
  type OrbitFileContent,
} from '@nightdome/astronomy';
import { randomLcg, randomUniform } from 'd3-random';
import { createCircularElements } from './circular-orbit.ts';

/** Far above the assigned catalog numbers, so that no invented object passes for a real one. */
const FIRST_SAMPLE_NORAD_ID = 900_000_001;

type Range = [number, number];

/** Invented objects in similar orbits. */
export interface OrbitFamily {
  name: string;
  objectCount: number;
  heightKm: Range;
  inclinationDeg: Range;
  standardMag: Range;
}

/** Enough bright objects that every site has passes each night and several overhead at any time. */
const SAMPLE_FAMILIES: OrbitFamily[] = [
  {
    name: 'Sample Station',
    objectCount: 2,
    heightKm: [410, 480],
    inclinationDeg: [52, 65],
    standardMag: [-1.5, 0],
  },
  {
    name: 'Sample Telescope',
    objectCount: 8,
    heightKm: [520, 700],
    inclinationDeg: [28, 98],
    standardMag: [1.5, 2.5],
  },
  {
    name: 'Sample Stage',
    objectCount: 150,
    heightKm: [600, 950],
    inclinationDeg: [50, 99],
    standardMag: [3, 4.5],
  },
  {
    name: 'Sample Relay',
    objectCount: 60,
    heightKm: [1400, 3000],
    inclinationDeg: [45, 88],
    standardMag: [3, 4],
  },
];

/** Generates the element sets and standard magnitudes of `families`, the same on every call. */
export function generateCatalog(epochMs: number, families = SAMPLE_FAMILIES): OrbitFileContent {
  const createUniform = randomUniform.source(randomLcg(7));
  const drawValue = ([minimum, maximum]: Range): number => createUniform(minimum, maximum)();
  const catalog: OrbitFileContent = { elementSets: [], standardMagnitudes: [] };
  for (const family of families) {
    for (let number = 1; number <= family.objectCount; number++) {
      const noradId = FIRST_SAMPLE_NORAD_ID + catalog.elementSets.length;
      catalog.standardMagnitudes.push({ noradId, standardMag: drawValue(family.standardMag) });
      catalog.elementSets.push(
        createCircularElements({
          name: `${family.name} ${number}`,
          noradId,
          epochMs,
          radiusKm: EARTH_EQUATORIAL_RADIUS_KM + drawValue(family.heightKm),
          inclinationDeg: drawValue(family.inclinationDeg),
          nodeDeg: drawValue([0, 360]),
          phaseDeg: drawValue([0, 360]),
        }),
      );
    }
  }
  return catalog;
}

/** Writes `elementSets` as OMM JSON into `directory`, and returns the file's path. */
export function writeElementsFile(
  directory: string,
  elementSets: ElementSet[],
  fileName = 'elements.json',
): string {
  const file = path.join(directory, fileName);
  mkdirSync(directory, { recursive: true });
  writeFileSync(file, JSON.stringify(elementSets));
  return file;
}

export function writeCatalog(directory: string, catalog: OrbitFileContent): void {
  writeElementsFile(directory, catalog.elementSets, 'sample-elements.json');
  const rows = catalog.standardMagnitudes.map(
    ({ noradId, standardMag }) => `${noradId},${standardMag.toFixed(2)}\n`,
  );
  writeFileSync(
    path.join(directory, 'sample-magnitudes.csv'),
    `norad_id,standard_magnitude\n${rows.join('')}`,
  );
}
