import { type LensModel, SECOND_MS, type Site } from '@nightdome/contracts';
import { createFisheyeLens } from '../simulator/presets.ts';

/** Frames start at multiples of this interval, and short events are scheduled to fall in them. */
export const FRAME_INTERVAL_MS = 30 * SECOND_MS;
const FRAME_SIZE_PX = 1080;

/** A place and its camera. Weather and events follow from these values and the time. */
export interface Scene {
  name: string;
  seed: number;
  site: Site;
  lens: LensModel;
  skyBrightness: number;
  /** Yearly averages before clamping: the lower `cloudPct` is below 0, the rarer is any cloud. */
  climate: { cloudPct: number; tempC: number; humidityPct: number };
  /** How frames reach the server. */
  transport: 'imageUrl' | 'latestImage' | 'syncApi';
  sharing: { shared: boolean; publicPage: boolean; inNetwork: boolean };
}

const PUBLIC_SHARING = { shared: true, publicPage: true, inNetwork: true };

function createLens(mounting: Partial<LensModel>): LensModel {
  return createFisheyeLens(FRAME_SIZE_PX, FRAME_SIZE_PX, mounting);
}

/** Four subtropical sites about 90° apart, so that one is always dark, and one auroral site. */
export const SCENES: readonly Scene[] = [
  {
    name: 'Gamsberg',
    seed: 11,
    site: { lat: -23.236, lon: 16.362, elevationM: 1830 },
    lens: createLens({ azimuthOffsetDeg: 12, tiltEastDeg: 0.8 }),
    skyBrightness: 21.65,
    climate: { cloudPct: -15, tempC: 18, humidityPct: 30 },
    transport: 'syncApi',
    sharing: PUBLIC_SHARING,
  },
  {
    name: 'Ningaloo',
    seed: 12,
    site: { lat: -21.957, lon: 114.121, elevationM: 15 },
    lens: createLens({ azimuthOffsetDeg: 204, tiltNorthDeg: -1.2, isMirrored: true }),
    skyBrightness: 21.35,
    climate: { cloudPct: 0, tempC: 25, humidityPct: 62 },
    transport: 'imageUrl',
    sharing: { shared: false, publicPage: false, inNetwork: false },
  },
  {
    name: 'Mauna Kea',
    seed: 13,
    site: { lat: 19.761, lon: -155.456, elevationM: 2800 },
    lens: createLens({ azimuthOffsetDeg: 341, tiltEastDeg: -1 }),
    skyBrightness: 21.6,
    climate: { cloudPct: -10, tempC: 10, humidityPct: 42 },
    transport: 'latestImage',
    sharing: { shared: true, publicPage: false, inNetwork: true },
  },
  {
    name: 'Atacama',
    seed: 14,
    site: { lat: -22.953, lon: -68.18, elevationM: 2400 },
    lens: createLens({ azimuthOffsetDeg: 176, tiltNorthDeg: 0.6 }),
    skyBrightness: 21.65,
    climate: { cloudPct: -15, tempC: 14, humidityPct: 22 },
    transport: 'syncApi',
    sharing: PUBLIC_SHARING,
  },
  {
    name: 'Abisko',
    seed: 15,
    site: { lat: 68.354, lon: 18.816, elevationM: 385 },
    lens: createLens({ azimuthOffsetDeg: 355 }),
    skyBrightness: 21.45,
    climate: { cloudPct: 15, tempC: 0, humidityPct: 76 },
    transport: 'syncApi',
    sharing: PUBLIC_SHARING,
  },
];
