import { DAY_MS, HOUR_MS } from '@nightdome/contracts';
import { applyNowcast, type Nowcast } from '@nightdome/imaging';
import { count, group, mean, variance } from 'd3-array';
import type { HourlyRollupRow } from '../readings/tables.ts';

/** Time constants with which present conditions give way to the usual ones. */
const CLOUD_DECAY_MS = 10 * HOUR_MS;
const TEMPERATURE_DECAY_MS = 36 * HOUR_MS;
/** After this time the cloud overhead has been replaced by that of the region. */
const LOCAL_DECAY_MS = 2 * HOUR_MS;
const NEIGHBOR_WEIGHT = 0.4;
/** History counts half once it has this many hours, or this many days for one hour of the day. */
const PRIOR_HOUR_COUNT = 48;
const PRIOR_DAY_COUNT = 5;
/** Assumed without history. Skies are mostly clear or overcast, so the deviation is large. */
const PRIOR_CLOUD_DEVIATION_PCT = 35;
const MEASUREMENT_UNCERTAINTY_PCT = 3;

type HistoryHour = Pick<HourlyRollupRow, 'startMs' | 'cloudPct' | 'tempC'>;

export interface OutlookInput {
  cloud: { timeMs: number; cloudPct: number };
  temperature: { timeMs: number; tempC: number } | null;
  /** Mean over the half hour up to `cloud.timeMs`. */
  recentCloudPct: number;
  neighborCloudPct: number | null;
  nowcast: Nowcast | null;
  history: HistoryHour[];
}

export interface OutlookModel {
  getCloudPct(timeMs: number): number;
  getUncertaintyPct(timeMs: number): number;
  getTempC(timeMs: number): number | null;
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function getDecayedFraction(durationMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.abs(durationMs) / timeConstantMs);
}

function getHourOfDay(timeMs: number): number {
  return Math.floor((timeMs % DAY_MS) / HOUR_MS);
}

/** Moves from `prior` to the `statistic` of the cloud cover in `hours` as their number grows. */
function shrinkStatistic(
  statistic: typeof mean,
  hours: HistoryHour[],
  prior: number,
  priorCount: number,
): number {
  const values = hours.map(({ cloudPct }) => cloudPct ?? NaN);
  return interpolateValue(
    prior,
    statistic(values) ?? prior,
    count(values) / (count(values) + priorCount),
  );
}

/** Damped persistence: the nowcast gives way to the region's cloud, and that to the usual cloud. */
export function createOutlookModel(input: OutlookInput): OutlookModel {
  const { cloud, temperature, nowcast, history, neighborCloudPct } = input;
  const historyByHour = group(history, ({ startMs }) => getHourOfDay(startMs));
  const listSameHours = (timeMs: number): HistoryHour[] =>
    historyByHour.get(getHourOfDay(timeMs)) ?? [];
  const findUsualTempC = (timeMs: number): number | undefined =>
    mean(listSameHours(timeMs), ({ tempC }) => tempC);

  const localPct = nowcast ? applyNowcast(nowcast, cloud, Infinity) : input.recentCloudPct;
  const regionalPct = interpolateValue(localPct, neighborCloudPct ?? localPct, NEIGHBOR_WEIGHT);
  const dailyMeanPct = shrinkStatistic(mean, history, regionalPct, PRIOR_HOUR_COUNT);
  const cloudVariance = shrinkStatistic(
    variance,
    history,
    PRIOR_CLOUD_DEVIATION_PCT ** 2,
    PRIOR_HOUR_COUNT,
  );

  return {
    getCloudPct(timeMs) {
      const beyondNowcastMs = Math.max(0, Math.abs(timeMs - cloud.timeMs) - HOUR_MS);
      const persistedPct = interpolateValue(
        applyNowcast(nowcast, cloud, timeMs),
        regionalPct,
        getDecayedFraction(beyondNowcastMs, LOCAL_DECAY_MS),
      );
      const usualPct = shrinkStatistic(mean, listSameHours(timeMs), dailyMeanPct, PRIOR_DAY_COUNT);
      return interpolateValue(
        persistedPct,
        usualPct,
        getDecayedFraction(beyondNowcastMs, CLOUD_DECAY_MS),
      );
    },

    // The error variance of a first-order autoregressive process.
    getUncertaintyPct: (timeMs) =>
      Math.sqrt(
        MEASUREMENT_UNCERTAINTY_PCT ** 2 +
          cloudVariance * getDecayedFraction(timeMs - cloud.timeMs, CLOUD_DECAY_MS / 2),
      ),

    getTempC(timeMs) {
      if (!temperature) return null;
      const [usualC, usualAtMeasurementC] = [timeMs, temperature.timeMs].map(findUsualTempC);
      if (usualC === undefined || usualAtMeasurementC === undefined) return temperature.tempC;
      return interpolateValue(
        temperature.tempC + usualC - usualAtMeasurementC,
        usualC,
        getDecayedFraction(timeMs - temperature.timeMs, TEMPERATURE_DECAY_MS),
      );
    },
  };
}
