import type { HorizontalDirection, Site } from '@nightdome/contracts';
import { Body, Equator, Horizon, Illumination, MakeTime } from 'astronomy-engine';
import { createObserver } from './observer.ts';

export const SOLAR_SYSTEM_BODIES = [
  'Sun',
  'Moon',
  'Mercury',
  'Venus',
  'Mars',
  'Jupiter',
  'Saturn',
] as const;
export type SolarSystemBody = (typeof SOLAR_SYSTEM_BODIES)[number];

export interface BodyBrightness {
  magnitude: number;
  illuminatedFraction: number;
}

/** Topocentric direction of `body`, without refraction. */
export function getBodyDirection(
  body: SolarSystemBody,
  site: Site,
  timeMs: number,
): HorizontalDirection {
  const time = MakeTime(new Date(timeMs));
  const observer = createObserver(site);
  const { ra, dec } = Equator(Body[body], time, observer, true, true);
  const { azimuth, altitude } = Horizon(time, observer, ra, dec);
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}

export function getBodyBrightness(body: SolarSystemBody, timeMs: number): BodyBrightness {
  const illumination = Illumination(Body[body], new Date(timeMs));
  return { magnitude: illumination.mag, illuminatedFraction: illumination.phase_fraction };
}

export function getSunAltitudeDeg(site: Site, timeMs: number): number {
  return getBodyDirection('Sun', site, timeMs).altitudeDeg;
}
