import {
  addVectors,
  applyRefraction,
  convertHorizontalToEnu,
  createSkyTransform,
  getBodyBrightness,
  getBodyDirection,
  getCatalogStars,
  getConstellations,
  normalizeVector,
  observePath,
  type SkyTransform,
  SOLAR_SYSTEM_BODIES,
  type SolarSystemBody,
  type Vector3,
} from '@nightdome/astronomy';
import { type Overflight, SECOND_MS, type Site, type SkyEvent } from '@nightdome/contracts';
import { pairs } from 'd3-array';
import { t } from '../../i18n/index.ts';
import {
  type BodyObject,
  type ConstellationObject,
  isAboveHorizon,
  type MeteorObject,
  type OverflightObject,
  type SkyScene,
  type StarObject,
} from './sky-scene.ts';

const TRAIL_AGES_MS = [30, 20, 10, 0].map((ageS) => ageS * SECOND_MS);

export type CelestialScene = Required<Pick<SkyScene, 'stars' | 'constellations' | 'bodies'>>;

function listStars(transform: SkyTransform, maxMagnitude: number): StarObject[] {
  const stars: StarObject[] = [];
  for (const { directionJ2000, magnitude, colorIndex, name } of getCatalogStars()) {
    if (magnitude > maxMagnitude) break;
    const direction = transform.convertJ2000ToApparentEnu(directionJ2000);
    if (!isAboveHorizon(direction)) continue;
    // The components of a double star can share a name.
    const id = name === null ? '' : `${name} ${magnitude}`;
    stars.push({ kind: 'star', id, name: name ?? '', direction, magnitude, colorIndex });
  }
  return stars;
}

function listConstellations({ convertJ2000ToApparentEnu }: SkyTransform): ConstellationObject[] {
  return getConstellations()
    .map(({ name, rank, labelJ2000, linesJ2000 }, index): ConstellationObject => ({
      kind: 'constellation',
      id: `constellation-${index}`,
      name,
      rank,
      direction: convertJ2000ToApparentEnu(labelJ2000),
      segments: linesJ2000
        .flatMap((line) => pairs(line.map(convertJ2000ToApparentEnu)))
        .filter((segment) => segment.some(isAboveHorizon)),
    }))
    .filter(({ segments }) => segments.length > 0)
    .sort((a, b) => a.rank - b.rank);
}

export function listBodies(site: Site, timeMs: number): BodyObject[] {
  const getDirection = (body: SolarSystemBody): Vector3 =>
    applyRefraction(convertHorizontalToEnu(getBodyDirection(body, site, timeMs)), site.elevationM);
  const sunDirection = getDirection('Sun');
  return SOLAR_SYSTEM_BODIES.map((id): BodyObject => ({
    kind: id === 'Sun' ? 'sun' : id === 'Moon' ? 'moon' : 'planet',
    id,
    name: t(`skyView.bodies.${id}`),
    direction: getDirection(id),
    sunDirection,
    ...getBodyBrightness(id, timeMs),
  })).filter(({ direction }) => isAboveHorizon(direction));
}

export function createCelestialScene(
  site: Site,
  timeMs: number,
  maxStarMagnitude: number,
): CelestialScene {
  const transform = createSkyTransform(site, timeMs);
  return {
    stars: listStars(transform, maxStarMagnitude),
    constellations: listConstellations(transform),
    bodies: listBodies(site, timeMs),
  };
}

/** The `overflights` above the horizon of `site`, at `offsetMs` on the time axis of their paths. */
export function listOverflights(
  overflights: Overflight[],
  site: Site,
  offsetMs: number,
): OverflightObject[] {
  return overflights.flatMap(({ kind, id, name, mag, points }) => {
    const current = observePath(points, offsetMs, site);
    if (!current || current.altitudeDeg < 0) return [];
    const trail = TRAIL_AGES_MS.flatMap(
      (ageMs) => observePath(points, offsetMs - ageMs, site) ?? [],
    ).map(({ trueEnu }) => applyRefraction(trueEnu, site.elevationM));
    const { isEclipsed, heightKm } = current;
    const direction = trail[trail.length - 1];
    const magnitude = isEclipsed ? null : mag;
    return { kind, id, name, direction, trail, magnitude, isEclipsed, heightKm };
  });
}

/** The meteors among `events` that have a track, as seen from the camera that recorded them. */
export function listMeteors(events: SkyEvent[]): MeteorObject[] {
  return events.flatMap((event) => {
    const { id, type, track, fireballId } = event;
    if (type !== 'meteor' || track.length < 2) return [];
    const trail = [track[0], track[track.length - 1]].map(convertHorizontalToEnu);
    const name = t(fireballId === null ? 'skyView.kinds.meteor' : 'skyView.kinds.fireball');
    const direction = normalizeVector(addVectors(trail[0], trail[1]));
    return { kind: 'meteor', id, name, direction, trail, event };
  });
}
