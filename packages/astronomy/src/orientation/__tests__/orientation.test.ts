import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertBrowserOrientation,
  convertDiagonalFieldOfView,
  convertEnuToHorizontal,
  convertHorizontalToEnu,
  convertNativeOrientation,
  createAimedOrientation,
  createPinholeCamera,
  createSafariConverter,
  createSkyTransform,
  DEFAULT_PREVIEW_GEOMETRY,
  getCatalogStars,
  getMagneticDeclinationDeg,
  getRotationAngleDeg,
  offsetHeading,
  smoothOrientation,
} from '../../index.ts';

const VIEWPORT = { width: 400, height: 800 };
const FRAME_MS = 1000 / 60;
const sinDeg = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180);
const cosDeg = (angleDeg) => Math.cos((angleDeg * Math.PI) / 180);

function createCamera(orientation, geometry = {}, viewport = VIEWPORT) {
  return createPinholeCamera(orientation, { ...DEFAULT_PREVIEW_GEOMETRY, ...geometry }, viewport);
}

function projectHorizontal(camera, azimuthDeg, altitudeDeg) {
  return camera.projectDirection(convertHorizontalToEnu({ azimuthDeg, altitudeDeg }));
}

function expectPoint(point, x, y) {
  expect(point).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
}

describe('an upright phone aimed due south at 21.8°, when Sirius transits Greenwich', () => {
  const transform = createSkyTransform(
    { lat: 51.48, lon: 0, elevationM: 0 },
    Date.parse('2026-01-01T00:03:40Z'),
  );
  const projectStar = (camera, name) =>
    camera.projectDirection(
      transform.convertJ2000ToApparentEnu(
        getCatalogStars().find((star) => star.name === name).directionJ2000,
      ),
    );
  const convertSafariOrientation = createSafariConverter();
  convertSafariOrientation({ alpha: 40, beta: 20, gamma: 0 }, 90);

  // The device is pitched by 111.8° about its x axis, which points west.
  const [cosine, sine] = [cosDeg(55.9), sinDeg(55.9)];
  const [iosCosine, iosSine] = [cosine * Math.SQRT1_2, sine * Math.SQRT1_2];
  it.each([
    ['Android', convertNativeOrientation({ w: 0, x: 0, y: sine, z: cosine }, 'android')],
    [
      'iOS',
      convertNativeOrientation({ w: iosCosine, x: iosSine, y: iosSine, z: iosCosine }, 'ios'),
    ],
    ['W3C', convertBrowserOrientation({ alpha: 180, beta: 111.8, gamma: 0 })],
    ['Safari', convertSafariOrientation({ alpha: 310, beta: 111.8, gamma: 0 }, 0)],
  ])(
    'has Sirius at the centre and Orion to its upper right in the %s convention',
    (_name, orientation) => {
      const camera = createCamera(orientation);
      const sirius = projectStar(camera, 'Sirius');
      expect(Math.hypot(sirius.x - 200, sirius.y - 400)).toBeLessThan(1);
      const betelgeuse = projectStar(camera, 'Betelgeuse');
      expect(betelgeuse.x).toBeGreaterThan(300);
      expect(betelgeuse.y).toBeLessThan(200);
    },
  );
});

it('projects the aimed direction to the centre, and nothing from behind', () => {
  const directions = fc.record({
    azimuthDeg: fc.double({ min: 0, max: 360, noNaN: true }),
    altitudeDeg: fc.double({ min: -90, max: 90, noNaN: true }),
  });
  fc.assert(
    fc.property(directions, ({ azimuthDeg, altitudeDeg }) => {
      const camera = createCamera(createAimedOrientation({ azimuthDeg, altitudeDeg }));
      expectPoint(projectHorizontal(camera, azimuthDeg, altitudeDeg), 200, 400);
      expect(projectHorizontal(camera, azimuthDeg + 180, -altitudeDeg)).toBeNull();
    }),
    { seed: 1 },
  );
});

it('keeps the sky upright in a landscape interface', () => {
  // Facing north, with the top edge to the left.
  const orientation = convertBrowserOrientation({ alpha: 90, beta: 0, gamma: -90 });
  const camera = createCamera(
    orientation,
    { screenRotationDeg: 90, fieldOfViewDeg: 90 },
    { width: 800, height: 400 },
  );
  expectPoint(projectHorizontal(camera, 45, 0), 800, 200);
  expectPoint(projectHorizontal(camera, 0, 45), 400, -200);
});

it('scales the field of view as a picture that covers the viewport', () => {
  const north = createAimedOrientation({ azimuthDeg: 0, altitudeDeg: 0 });
  expectPoint(projectHorizontal(createCamera(north, { fieldOfViewDeg: 60 }), 0, 30), 200, 0);
  const squareCamera = createCamera(north, { fieldOfViewDeg: 60 }, { width: 600, height: 600 });
  expectPoint(projectHorizontal(squareCamera, 0, 30), 300, -100);
  expect(convertDiagonalFieldOfView(90)).toBeCloseTo(77.32, 2);
});

it('turns a magnetic heading into a true one', () => {
  const seattle = { lat: 47.6, lon: -122.3, elevationM: 0 };
  const declinationDeg = getMagneticDeclinationDeg(seattle, Date.parse('2026-01-01'));
  const magneticNorth = createAimedOrientation({ azimuthDeg: 0, altitudeDeg: 30 });
  const { forward } = createCamera(offsetHeading(magneticNorth, declinationDeg));
  expect(convertEnuToHorizontal(forward)).toEqual({
    azimuthDeg: expect.closeTo(15, 0),
    altitudeDeg: expect.closeTo(30),
  });
});

describe('smoothOrientation', () => {
  const aimAt = (azimuthDeg) => createAimedOrientation({ azimuthDeg, altitudeDeg: 0 });

  it('suppresses jitter across north, where the quaternion changes sign', () => {
    let orientation = aimAt(0);
    for (let index = 0; index < 60; index++) {
      orientation = smoothOrientation(orientation, aimAt(index % 2 ? 1 : 359), FRAME_MS);
      expect(getRotationAngleDeg(orientation, aimAt(0))).toBeLessThan(0.2);
    }
  });

  it('follows a quarter turn to within 1° in 200 ms', () => {
    let orientation = aimAt(0);
    for (let index = 0; index < 12; index++)
      orientation = smoothOrientation(orientation, aimAt(90), FRAME_MS);
    expect(getRotationAngleDeg(orientation, aimAt(90))).toBeLessThan(1);
  });
});
