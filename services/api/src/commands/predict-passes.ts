import {
  createSatellites,
  filterByElementAge,
  getElementsStatus,
  getTwilightTimes,
  parseOrbitFile,
  predictSatellitePasses,
  type Satellite,
  serializePass,
} from '@nightdome/astronomy';
import {
  DAY_MS,
  MAX_USABLE_ELEMENTS_AGE_MS,
  type SatellitePass,
  type Site,
  type Twilight,
} from '@nightdome/contracts';
import { readOrbitFileText } from '../modules/satellites/read-orbit-file.ts';
import {
  findTimeZone,
  getNightIntervalOfDate,
  serializeTwilight,
} from '../modules/sites/local-time.ts';

interface PredictPassesOptions extends Site {
  elementsFile: string;
  /** Local date of the evening, as YYYY-MM-DD. */
  date: string;
}

interface PassPrediction extends Pick<Twilight, 'duskAt' | 'dawnAt'> {
  passes: SatellitePass[];
}

function loadSatellites(elementsFile: string): Satellite[] {
  try {
    return createSatellites([parseOrbitFile(readOrbitFileText(elementsFile))]);
  } catch (error) {
    throw new Error(`${elementsFile}: ${(error as Error).message}`, { cause: error });
  }
}

function selectUsableSatellites(satellites: Satellite[], timeMs: number): Satellite[] {
  const { state, epochAt } = getElementsStatus(satellites, timeMs);
  const ageLimit = `more than ${MAX_USABLE_ELEMENTS_AGE_MS / DAY_MS} days from --date`;
  if (state === 'missing') throw new Error('--elements-file holds magnitudes but no element sets');
  if (state === 'expired') throw new Error(`Every epoch (median ${epochAt}) is ${ageLimit}`);

  const usableSatellites = filterByElementAge(satellites, timeMs);
  const skippedCount = satellites.length - usableSatellites.length;
  if (skippedCount > 0) console.error(`Skipped objects with an epoch ${ageLimit}: ${skippedCount}`);
  return usableSatellites;
}

export async function predictPasses(options: PredictPassesOptions): Promise<PassPrediction> {
  const { elementsFile, date, ...site } = options;
  const night = getNightIntervalOfDate(site, findTimeZone(site), date);
  const twilight = getTwilightTimes(site, night);
  const { duskAt, dawnAt } = serializeTwilight(twilight);
  const satellites = loadSatellites(elementsFile);
  if (!twilight.darkness) return { duskAt, dawnAt, passes: [] };

  const usableSatellites = selectUsableSatellites(satellites, twilight.darkness.startMs);
  const passes = predictSatellitePasses(usableSatellites, site, twilight.darkness);
  return { duskAt, dawnAt, passes: passes.map(serializePass) };
}
