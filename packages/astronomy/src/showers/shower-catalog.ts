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

/**
 * Periods and rates follow Stellarium's shower list. Radiants, drifts and speeds follow the Global
 * Meteor Network's flux list, except for ACE and STA (Stellarium) and KCG (between the two).
 */
const SHOWER_ROWS: ShowerRow[] = [
  ['QUA', 'Quadrantids', [275, 283.15, 292], [230.3, 49.5], [0.56, -0.25], 42, 110],
  ['ACE', 'Alpha Centaurids', [310, 319.2, 331], [210, -59], [1.9, -0.5], 57, 6],
  ['LYR', 'Lyrids', [23, 32.32, 40], [272.2, 33.4], [0.66, 0.02], 48, 18],
  ['ETA', 'Eta Aquariids', [28, 45.5, 66], [337.6, -1], [0.92, 0.37], 67, 50],
  ['CAP', 'Alpha Capricornids', [101, 127, 142], [306.5, -9.2], [0.66, 0.28], 26, 5],
  ['SDA', 'Southern Delta Aquariids', [109, 127, 150], [340.4, -16.1], [0.95, 0.38], 43, 25],
  ['PER', 'Perseids', [114, 140, 151], [48.2, 58.1], [1.4, 0.26], 60, 100],
  ['KCG', 'Kappa Cygnids', [130, 144, 152], [286, 53], [0.4, 0.05], 24, 3],
  ['AUR', 'Aurigids', [154, 158.6, 163], [91.6, 38.6], [1.24, -0.01], 67, 6],
  ['SPE', 'September Epsilon Perseids', [161, 166.7, 178], [47.1, 39.3], [1.17, 0.26], 66, 5],
  ['DRA', 'Draconids', [192, 195.4, 197], [263, 55.7], [0.34, -0.05], 23, 5],
  ['ORI', 'Orionids', [188, 208, 225], [94.9, 15.8], [1.03, -0.05], 67, 20],
  ['STA', 'Southern Taurids', [166, 223, 238], [52, 15], [0.82, 0.29], 29, 7],
  ['NTA', 'Northern Taurids', [206, 230, 258], [59.2, 23.3], [1.03, 0.26], 30, 5],
  ['LEO', 'Leonids', [223, 235.27, 248], [154.1, 21.7], [0.99, -0.36], 71, 15],
  ['MON', 'December Monocerotids', [252, 257, 268], [99, 8.2], [0.97, -0.09], 43, 3],
  ['HYD', 'Sigma Hydrids', [250, 257, 268], [126.1, 2.4], [0.92, -0.28], 60, 7],
  ['GEM', 'Geminids', [251, 262.2, 268], [113.7, 32.3], [1.15, -0.16], 36, 150],
  ['URS', 'Ursids', [264, 270.7, 274], [219.9, 75.5], [0.05, -0.31], 35, 10],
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
