import {
  mapReadingMetrics,
  READING_METRICS,
  type ReadingMetric,
  type ReadingSummary,
  type ReadingValues,
} from '@nightdome/contracts';

/** Values are summed as integer hundredths, so a sum does not depend on the order of arrival. */
const VALUE_SCALE = 100;

type MetricAggregate = [count: number, sum: number, min: number, max: number];

/** A metric without any value is absent. */
export type Aggregate = { readingCount: number } & Partial<Record<ReadingMetric, MetricAggregate>>;

/** Rounds to the precision at which readings are stored; a missing value gives null. */
export function roundValue(value: number | null | undefined): number | null {
  return typeof value === 'number' ? Math.round(value * VALUE_SCALE) / VALUE_SCALE : null;
}

export function createAggregate(values: ReadingValues): Aggregate {
  const aggregate: Aggregate = { readingCount: 1 };
  for (const metric of READING_METRICS) {
    const value = values[metric];
    if (value === null) continue;
    const scaledValue = Math.round(value * VALUE_SCALE);
    aggregate[metric] = [1, scaledValue, scaledValue, scaledValue];
  }
  return aggregate;
}

export function mergeAggregates(aggregates: Aggregate[]): Aggregate {
  const merged: Aggregate = { readingCount: 0 };
  for (const { readingCount } of aggregates) merged.readingCount += readingCount;
  for (const metric of READING_METRICS) {
    let [count, sum, min, max] = [0, 0, Infinity, -Infinity];
    for (const { [metric]: part } of aggregates) {
      if (!part) continue;
      count += part[0];
      sum += part[1];
      min = Math.min(min, part[2]);
      max = Math.max(max, part[3]);
    }
    if (count > 0) merged[metric] = [count, sum, min, max];
  }
  return merged;
}

function extractValues(
  aggregate: Aggregate,
  getScaledValue: (part: MetricAggregate) => number,
): ReadingValues {
  return mapReadingMetrics((metric) => {
    const part = aggregate[metric];
    return part ? Math.round(getScaledValue(part)) / VALUE_SCALE : null;
  });
}

export function getMeans(aggregate: Aggregate): ReadingValues {
  return extractValues(aggregate, ([count, sum]) => sum / count);
}

export function summarizeAggregate(aggregate: Aggregate): ReadingSummary {
  return {
    ...getMeans(aggregate),
    min: extractValues(aggregate, ([, , min]) => min),
    max: extractValues(aggregate, ([, , , max]) => max),
  };
}

export function getValueCounts(aggregate: Aggregate): Record<ReadingMetric, number> {
  return mapReadingMetrics((metric) => aggregate[metric]?.[0] ?? 0);
}
