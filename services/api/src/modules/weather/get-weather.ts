import {
  type CloudEstimate,
  formatTimestamp,
  getWeatherVerdict,
  HOUR_MS,
  type Weather,
} from '@nightdome/contracts';
import { NOWCAST_STEP_MS } from '@nightdome/imaging';
import { range } from 'd3-array';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { serializePeriod } from '../readings/reading-period.ts';
import { formatLocalDate, serializeTwilight } from '../sites/local-time.ts';
import { findBestWindow } from './best-window.ts';
import { scoreForecasts } from './forecast-archive.ts';
import { loadOutlook, MAX_CURRENT_AGE_MS, type Outlook } from './load-outlook.ts';
import { getNightSky } from './night-sky.ts';
import {
  averageOverTime,
  listTonightSlots,
  roundPercent,
  type TimedSlot,
} from './tonight-slots.ts';

const EMPTY_BASIS: Weather['basis'] = {
  usesMotion: false,
  cloudFromAzimuthDeg: null,
  historyDayCount: 0,
  usesNeighbors: false,
};

function serializeCurrent({ cloud, temperature }: Outlook): Weather['current'] {
  const hasTemperature = temperature && cloud.timeMs - temperature.timeMs <= MAX_CURRENT_AGE_MS;
  return {
    time: formatTimestamp(cloud.timeMs),
    cloudPct: cloud.cloudPct,
    tempC: hasTemperature ? temperature.tempC : null,
  };
}

function listNextHour(outlook: Outlook | null, nowMs: number): CloudEstimate[] {
  if (!outlook || nowMs - outlook.cloud.timeMs > MAX_CURRENT_AGE_MS) return [];
  const startMs = outlook.cloud.timeMs;
  return range(startMs, startMs + HOUR_MS + 1, NOWCAST_STEP_MS).map((timeMs) => ({
    time: formatTimestamp(timeMs),
    cloudPct: roundPercent(outlook.getCloudPct(timeMs)),
    uncertaintyPct: Math.round(outlook.getUncertaintyPct(timeMs)),
    isMeasured: timeMs === startMs,
  }));
}

function summarizeSlots(
  slots: TimedSlot[],
): Pick<Weather, 'verdict' | 'meanCloudPct' | 'uncertaintyPct'> {
  if (slots.length === 0) return { verdict: null, meanCloudPct: null, uncertaintyPct: null };
  const meanCloudPct = averageOverTime(slots, (slot) => slot.cloudPct);
  return {
    verdict: getWeatherVerdict(meanCloudPct),
    meanCloudPct,
    uncertaintyPct: averageOverTime(slots, (slot) => slot.uncertaintyPct),
  };
}

export function getWeather(context: ServerContext, camera: CameraRow): Weather {
  const nowMs = context.clock.getTimeMs();
  const sky = getNightSky(camera, nowMs);
  const { darkness } = sky.twilight;
  const outlook = loadOutlook(context, camera);
  const slots = outlook && darkness ? listTonightSlots(context, camera, outlook, darkness) : [];
  return {
    date: formatLocalDate(sky.night.startMs, camera.timeZone),
    ...serializeTwilight(sky.twilight),
    darkness: darkness && serializePeriod(darkness),
    moon: { ...sky.moon, visiblePeriods: sky.moon.visibleIntervals.map(serializePeriod) },
    current: outlook && serializeCurrent(outlook),
    nextHour: listNextHour(outlook, nowMs),
    slots,
    ...summarizeSlots(slots),
    bestWindow: findBestWindow(slots, sky, nowMs),
    basis: outlook?.basis ?? EMPTY_BASIS,
    scores: scoreForecasts(context, camera.id),
  };
}
