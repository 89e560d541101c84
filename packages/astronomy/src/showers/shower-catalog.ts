import type { EquatorialDirection } from '../sky/directions.ts';

/** Dates are J2000 solar longitudes, which repeat each year regardless of leap days. */
export interface MeteorShower {
  /** Three-letter IAU code. */
  code: string;
  name: string;
  startLongitudeDeg: number;
  peakLongitudeDeg: number;
  endLongitudeDeg: number;
  /** Geocentric radiant at the peak. */
  peakRadiant: EquatorialDirection;
  /** Motion of the radiant for each degree of solar longitude. */
  radiantDrift: EquatorialDirection;
  /** Speed at the top of the atmosphere. */
  entrySpeedKmS: number;
  /** Zenithal hourly rate at the peak. */
  peakHourlyRate: number;
}

type ShowerRow = [
  code: string,
  name: string,
  longitudesDeg: [start: number, peak: number, end: number],
  radiant: [raDeg: number, decDeg: number],
  drift: [raDeg: number, decDeg: number],
  entrySpeedKmS: number,
  peakHourlyRate: number,
];

const SHOWER_ROWS: ShowerRow[] = [
  ['QUA', 'Quadrantids', [276, 283.15, 292], [230, 49], [0.6, -0.2], 41, 80],
  ['ACE', 'Alpha Centaurids', [311, 319.4, 332], [211, -58], [1.2, -0.3], 58, 6],
  ['LYR', 'Lyrids', [24, 32.32, 40], [272, 33.5], [0.9, -0.1], 49, 18],
  ['ETA', 'Eta Aquariids', [29, 45.5, 67], [338, -1], [0.8, 0.4], 66, 50],
  ['CAP', 'Alpha Capricornids', [101, 127, 143], [306.5, -9], [0.6, 0.25], 25, 5],
  ['SDA', 'Southern Delta Aquariids', [110, 127, 150], [340, -16], [0.8, 0.25], 41, 25],
  ['PER', 'Perseids', [114, 140, 151], [48, 58], [1.4, 0.25], 59, 100],
  ['KCG', 'Kappa Cygnids', [130, 144, 155], [286, 53], [0.4, 0.6], 24, 3],
  ['AUR', 'Aurigids', [154, 158.6, 163], [91, 39], [1.1, 0], 66, 6],
  ['SPE', 'September Epsilon Perseids', [162, 166.7, 178], [48, 40], [1.1, 0.1], 64, 8],
  ['DRA', 'Draconids', [192, 195.4, 198], [263, 56], [0, 0], 23, 5],
  ['ORI', 'Orionids', [188, 208, 225], [95, 16], [0.75, 0.05], 66, 20],
  ['STA', 'Southern Taurids', [177, 223, 238], [53, 14], [0.8, 0.2], 29, 7],
  ['NTA', 'Northern Taurids', [206, 230, 258], [58, 22], [0.85, 0.17], 30, 5],
  ['LEO', 'Leonids', [223, 235.27, 248], [153.5, 22], [0.65, -0.35], 71, 15],
  ['MON', 'December Monocerotids', [249, 257, 269], [100, 8], [0.7, -0.1], 42, 3],
  ['HYD', 'Sigma Hydrids', [250, 257, 269], [126, 2], [0.8, -0.2], 59, 7],
  ['GEM', 'Geminids', [252, 262.2, 269], [113.5, 32.5], [1, -0.15], 35, 150],
  ['URS', 'Ursids', [265, 270.7, 275], [219, 75.5], [0, -0.3], 35, 10],
];

/** The major annual night-time showers. */
export const METEOR_SHOWERS: readonly MeteorShower[] = SHOWER_ROWS.map(
  ([code, name, longitudesDeg, radiant, drift, entrySpeedKmS, peakHourlyRate]) => ({
    code,
    name,
    startLongitudeDeg: longitudesDeg[0],
    peakLongitudeDeg: longitudesDeg[1],
    endLongitudeDeg: longitudesDeg[2],
    peakRadiant: { raDeg: radiant[0], decDeg: radiant[1] },
    radiantDrift: { raDeg: drift[0], decDeg: drift[1] },
    entrySpeedKmS,
    peakHourlyRate,
  }),
);
