import { describe, expect, it } from 'vitest';
import {
  buildRoutePath,
  deriveCameraStatus,
  getUtcOffsetMinutes,
  httpUrlSchema,
  MINUTE_MS,
  routes,
} from '../index.ts';

describe('deriveCameraStatus', () => {
  it.each([
    [5 * MINUTE_MS, 'online'],
    [5 * MINUTE_MS + 1, 'stale'],
    [60 * MINUTE_MS, 'stale'],
    [60 * MINUTE_MS + 1, 'offline'],
  ])('maps an age of %d ms to %s', (ageMs, expected) => {
    expect(deriveCameraStatus(0, ageMs)).toBe(expected);
  });

  it('reports pairing for a camera that was never seen', () => {
    expect(deriveCameraStatus(null, 0)).toBe('pairing');
  });
});

describe('httpUrlSchema', () => {
  it('trims a pasted address', () => {
    expect(httpUrlSchema.parse(' https://sky.example/a.jpg\n')).toBe('https://sky.example/a.jpg');
  });

  it.each(['ftp://sky.example/a', 'http://', 'http:///a.jpg', 'sky.example/a', 'http://[bad'])(
    'refuses %s',
    (text) => expect(httpUrlSchema.safeParse(text).success).toBe(false),
  );
});

describe('getUtcOffsetMinutes', () => {
  const rules = {
    timeZone: 'Europe/Vienna',
    utcOffsets: [
      { fromAt: '2026-03-29T01:00:00Z', offsetMinutes: 120 },
      { fromAt: '2026-10-25T01:00:00Z', offsetMinutes: 60 },
    ],
  };

  it('changes at the transition', () => {
    expect(getUtcOffsetMinutes(rules, Date.parse('2026-10-25T00:59:59Z'))).toBe(120);
    expect(getUtcOffsetMinutes(rules, Date.parse('2026-10-25T01:00:00Z'))).toBe(60);
  });
});

describe('route table', () => {
  it('has one route for each method and path', () => {
    const keys = Object.values(routes).map(({ method, path }) => `${method} ${path}`);
    expect(keys).toEqual([...new Set(keys)]);
  });

  it('percent-encodes path parameters', () => {
    expect(buildRoutePath(routes.getLatestImage, { id: '../a' })).toBe('/cameras/..%2Fa/latest');
  });
});
