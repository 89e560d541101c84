import { receiverReportSchema } from '@nightdome/contracts';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSampleReceivers } from '../../../../../dev/receivers/sample-receivers.ts';
import { parseAircraftFeed } from '../aircraft-feed.ts';
import { receiversConfigSchema, startReceivers } from '../index.ts';
import { parseRadiosondeFeed } from '../radiosonde-feed.ts';
import { ReceiverRelay } from '../receiver-relay.ts';

const SITE = { lat: 48.2, lon: 16.4, elevationM: 190 };
const NOW_MS = Date.parse('2026-01-15T22:00:00Z');
const NOW_S = NOW_MS / 1000;
const AIRCRAFT = {
  hex: 'abc123',
  flight: 'TEST42  ',
  lat: 48.25,
  lon: 16.4,
  seen_pos: 1.5,
  alt_baro: 29_000,
  alt_geom: 30_000,
};
const TELEMETRY = { lat: 48.3, lon: 16.5, alt: 12_345.6, type: 'RS41' };

const parseAircraft = (...aircraft) => parseAircraftFeed({ now: NOW_S, aircraft }, NOW_MS);
const createLogger = () => ({ warn: vi.fn(), debug: vi.fn() });

describe('feeds', () => {
  it('converts an aircraft to metres and the time of its position', () => {
    expect(parseAircraft(AIRCRAFT)).toEqual([
      {
        objectId: 'ABC123',
        name: 'TEST42',
        at: '2026-01-15T21:59:58.500Z',
        lat: 48.25,
        lon: 16.4,
        heightM: 9144,
      },
    ]);
  });

  it('falls back to the barometric height and the registration', () => {
    const aircraft = { ...AIRCRAFT, alt_geom: undefined, flight: '        ', r: 'T-EST' };
    expect(parseAircraft(aircraft)).toMatchObject([{ name: 'T-EST', heightM: 8839 }]);
  });

  it('skips aircraft on the ground or without a position', () => {
    expect(parseAircraft({ ...AIRCRAFT, alt_baro: 'ground' }, { hex: 'def456' }, null)).toEqual([]);
  });

  it('rejects an aircraft file that is no longer updated', () => {
    expect(() => parseAircraftFeed({ now: NOW_S - 600, aircraft: [] }, NOW_MS)).toThrow(
      'by -600 s',
    );
  });

  it('lists only the sondes that still transmit', () => {
    const archive = {
      T100: { timestamp: NOW_S - 2, latest_telem: TELEMETRY },
      T200: { timestamp: NOW_S - 3600, latest_telem: TELEMETRY },
    };
    expect(parseRadiosondeFeed(archive, NOW_MS)).toEqual([
      {
        objectId: 'T100',
        name: 'RS41 T100',
        at: '2026-01-15T21:59:58.000Z',
        lat: 48.3,
        lon: 16.5,
        heightM: 12_346,
      },
    ]);
  });

  it('yields a valid report whatever value a field of one entry has', () => {
    const fieldName = fc.constantFrom('timestamp', ...Object.keys({ ...AIRCRAFT, ...TELEMETRY }));
    const property = fc.property(
      fieldName,
      fc.oneof(fc.jsonValue(), fc.double()),
      (name, value) => {
        const sonde = {
          timestamp: NOW_S,
          latest_telem: { ...TELEMETRY, [name]: value },
          [name]: value,
        };
        const positions = [
          ...parseAircraft(AIRCRAFT, { ...AIRCRAFT, [name]: value }),
          ...parseRadiosondeFeed({ T100: sonde }, NOW_MS),
        ];
        expect(receiverReportSchema.parse({ kind: 'aircraft', positions }).positions[0].name).toBe(
          'TEST42',
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('relay', () => {
  function createRelay() {
    const clock = { timeMs: NOW_MS, getTimeMs: () => clock.timeMs };
    const options = {
      kind: 'aircraft',
      readPositions: vi.fn(async () => []),
      sendReport: vi.fn(async () => undefined),
      getSite: () => SITE,
      logger: createLogger(),
      clock,
    };
    const relay = new ReceiverRelay(options);
    const runCycle = () => relay.pollReceiver().then(() => relay.flushQueue());
    return { ...options, runCycle };
  }

  it('sends each position in view once, including those read during a server outage', async () => {
    const { readPositions, sendReport, runCycle } = createRelay();
    const [earlier, later, distant] = parseAircraft({ ...AIRCRAFT, seen_pos: 7 }, AIRCRAFT, {
      ...AIRCRAFT,
      hex: 'def456',
      lat: 50,
    });
    sendReport.mockRejectedValue(new Error('offline'));
    readPositions.mockResolvedValue([earlier, distant]);
    await runCycle();
    await runCycle();

    sendReport.mockReset();
    readPositions.mockResolvedValue([later]);
    await runCycle();
    await runCycle();
    expect(sendReport.mock.calls).toEqual([[{ kind: 'aircraft', positions: [earlier, later] }]]);
  });

  it('sends an empty report each minute, but none while the receiver is down', async () => {
    const { readPositions, sendReport, logger, clock, runCycle } = createRelay();
    for (let cycle = 0; cycle < 8; cycle++, clock.timeMs += 30_000) {
      if (cycle === 4) readPositions.mockRejectedValue(new Error('ECONNREFUSED'));
      await runCycle();
    }
    expect(sendReport).toHaveBeenCalledTimes(2);
    expect(logger.warn).toHaveBeenCalledTimes(1);
  });
});

it('relays both receivers over HTTP', async () => {
  const clock = { getTimeMs: () => NOW_MS };
  const receivers = await startSampleReceivers(() => SITE, clock);
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    return receivers.close();
  });
  const firstNames = {};
  startReceivers({
    config: receiversConfigSchema.parse(receivers.environment),
    client: {
      callRoute: async (_name, { body }) => (firstNames[body.kind] = body.positions[0].name),
    },
    clock,
    logger: createLogger(),
    getSite: () => SITE,
    signal: controller.signal,
  });
  await expect
    .poll(() => firstNames, { timeout: 60_000 })
    .toEqual({
      aircraft: expect.stringMatching(/^DEMO\d+$/),
      balloon: expect.stringMatching(/^RS41 DEMO/),
    });
});
