import { UTC_RULES } from '../../../format/time.ts';
import { getValueDomain, parsePeriod, splitIntoSegments } from '../chart-points.ts';
import { listTimeTicks } from '../time-ticks.ts';

function createRules(...offsets) {
  return {
    timeZone: 'Test',
    utcOffsets: offsets.map(([fromAt, offsetMinutes]) => ({ fromAt, offsetMinutes })),
  };
}

function listLabels(startAt, endAt, rules = UTC_RULES) {
  return listTimeTicks(parsePeriod({ startAt, endAt }), rules, 5).map(({ label }) => label);
}

describe('listTimeTicks', () => {
  it("puts ticks on the round hours of the camera's clock", () => {
    const domain = parsePeriod({ startAt: '2026-01-15T12:00Z', endAt: '2026-01-16T00:00Z' });
    const [tick] = listTimeTicks(domain, createRules(['2020-01-01T00:00Z', 345]), 5);
    expect(tick).toEqual({ timeMs: Date.parse('2026-01-15T12:15Z'), label: '18:00' });
  });

  it('omits the hour that a clock change skips', () => {
    const rules = createRules(['2020-01-01T00:00Z', 60], ['2026-03-29T01:00Z', 120]);
    expect(listLabels('2026-03-28T23:00Z', '2026-03-29T02:00Z', rules)).toEqual([
      '00:00',
      '01:00',
      '03:00',
      '04:00',
    ]);
  });

  it('labels days, months and years', () => {
    expect(listLabels('2026-01-01', '2026-01-31')).toEqual(['4 Jan', '11 Jan', '18 Jan', '25 Jan']);
    expect(listLabels('2026-01-01', '2026-12-31')).toEqual(['2026', 'Apr', 'Jul', 'Oct']);
    expect(listLabels('2022-06-01', '2026-02-01')).toEqual(['2023', '2024', '2025', '2026']);
  });
});

describe('splitIntoSegments', () => {
  it('interrupts the line at a missing value and at a pause, but not at zero', () => {
    const points = [
      [0, 10],
      [1, null],
      [2, 12],
      [3, 0],
      [9, 5],
    ].map(([timeMs, value]) => ({ timeMs, value }));
    const segments = splitIntoSegments(points, 3);
    expect(segments.map((segment) => segment.map(({ value }) => value))).toEqual([
      [10],
      [12, 0],
      [5],
    ]);
  });
});

describe('getValueDomain', () => {
  it.each([
    [50, 50, [40, 60]],
    [99, 100, [80, 100]],
    [0, 2, [0, 20]],
    [10, 90, [10, 90]],
  ])('contains %d to %d within the limits', (low, high, expected) => {
    expect(getValueDomain([{ low, high }], { minSpan: 20, limits: [0, 100] })).toEqual(expected);
  });
});
