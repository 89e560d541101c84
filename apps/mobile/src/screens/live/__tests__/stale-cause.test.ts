import { getStaleCause } from '../stale-cause.ts';

const CAMERA = {
  status: 'online',
  lastSeenAt: '2026-01-18T22:00:30Z',
  latestImage: { windowEndAt: '2026-01-18T22:00:00Z' },
};

it('distinguishes a failed refresh from a camera that stopped', () => {
  expect(getStaleCause(CAMERA, false)).toBeNull();
  expect(getStaleCause(CAMERA, true)).toBe('connection');
  expect(getStaleCause({ ...CAMERA, status: 'stale' }, false)).toBe('camera');
});

it('reports a camera that is online but captures nothing', () => {
  expect(getStaleCause({ ...CAMERA, lastSeenAt: '2026-01-18T22:06:00Z' }, false)).toBe('camera');
});
