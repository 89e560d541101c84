import fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertEcefToGeodetic, convertGeodeticToEcef, getEnuOffsetKm } from '../geodesy.ts';

it('places the pole at the WGS84 polar radius', () => {
  expect(convertGeodeticToEcef({ lat: 90, lon: 0, heightKm: 0 })[2]).toBeCloseTo(6356.752314, 5);
});

it('round-trips geodetic positions and sees a higher point straight up', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -179.9, max: 179.9, noNaN: true }),
    heightKm: fc.double({ min: 0, max: 2000, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, (position) => {
      const positionEcef = convertGeodeticToEcef(position);
      expect(convertEcefToGeodetic(positionEcef)).toEqual({
        lat: expect.closeTo(position.lat, 7),
        lon: expect.closeTo(position.lon, 7),
        heightKm: expect.closeTo(position.heightKm, 6),
      });
      expect(getEnuOffsetKm({ ...position, elevationM: 0 }, positionEcef)).toEqual(
        [0, 0, position.heightKm].map((expected) => expect.closeTo(expected, 6)),
      );
    }),
    { seed: 21 },
  );
});
