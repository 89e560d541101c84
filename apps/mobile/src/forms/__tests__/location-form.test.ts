import fc from 'fast-check';
import { z } from 'zod';
import { createLocationShape, formatLocationValues } from '../location-form.ts';

function parseLocation(values, units = 'metric') {
  return z
    .object(createLocationShape(units))
    .safeParse({ lat: '1', lon: '2', elevationM: '3', ...values });
}

it.each([
  ['lat', '48,2', 48.2],
  ['lat', '48.2N', 48.2],
  ['lon', '122.6W', -122.6],
])('reads %s %j', (field, text, expected) => {
  expect(parseLocation({ [field]: text }).data[field]).toBe(expected);
});

it.each([
  ['lat', '-48.2S', 'Use a sign or a letter, not both.'],
  ['lat', '', 'Enter a value, such as 48.2 N.'],
  ['lat', '12W', 'Use N or S here.'],
  ['lon', '181', 'Enter a value from −180 to 180.'],
  ['elevationM', '1,200', 'Enter a number, without thousands separators.'],
])('rejects %s %j', (field, text, message) => {
  expect(parseLocation({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});

it('converts feet to metres, and leaves an unedited elevation unchanged', () => {
  expect(parseLocation({ elevationM: '1000' }, 'imperial').data.elevationM).toBe(304.8);
  const property = fc.property(fc.integer({ min: -4990, max: 89_990 }), (decimetres) => {
    const site = { lat: 1, lon: 2, elevationM: decimetres / 10 };
    expect(parseLocation(formatLocationValues(site, 'imperial'), 'imperial').data).toEqual(site);
  });
  fc.assert(property, { seed: 1 });
});
