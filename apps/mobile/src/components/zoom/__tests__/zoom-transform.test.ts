import fc from 'fast-check';
import { applyPan, applyZoom, IDENTITY_TRANSFORM } from '../zoom-transform.ts';

const BOUNDS = { width: 400, height: 300, maxScale: 8 };
const focusPoints = fc.record({ x: fc.nat(BOUNDS.width), y: fc.nat(BOUNDS.height) });

function getContentPoint({ scale, x, y }, focus) {
  return [(focus.x - BOUNDS.width / 2 - x) / scale, (focus.y - BOUNDS.height / 2 - y) / scale];
}

it('keeps the content under the focus fixed while zooming in', () => {
  const property = fc.property(
    focusPoints,
    focusPoints,
    fc.integer({ min: 1, max: 9 }),
    (firstFocus, focus, factor) => {
      const before = applyZoom(IDENTITY_TRANSFORM, 2, firstFocus, BOUNDS);
      const after = applyZoom(before, factor, focus, BOUNDS);
      expect(after.scale).toBe(Math.min(2 * factor, BOUNDS.maxScale));
      expect(getContentPoint(after, focus)).toEqual(
        getContentPoint(before, focus).map((value) => expect.closeTo(value, 6)),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

it('stops panning at the edge, and recentres when zoomed out', () => {
  const panned = applyPan({ scale: 2, x: 0, y: 0 }, 900, -900, BOUNDS);
  expect(panned).toEqual({ scale: 2, x: 200, y: -150 });
  expect(applyZoom(panned, 0.1, { x: 10, y: 10 }, BOUNDS)).toEqual({
    scale: 1,
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});
