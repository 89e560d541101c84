import type { SolarSystemBody, Vector3 } from '@nightdome/astronomy';
import type { Overflight, SkyEvent } from '@nightdome/contracts';

/** Consecutive directions on the sky. */
export type SkyLine = readonly Vector3[];

/** Every direction in a scene is an apparent unit vector in east, north, up. */
interface SceneObject<Kind extends string> {
  kind: Kind;
  id: string;
  /** Empty for a star without a proper name. */
  name: string;
  direction: Vector3;
}

export interface StarObject extends SceneObject<'star'> {
  magnitude: number;
  colorIndex: number;
}

export interface ConstellationObject extends SceneObject<'constellation'> {
  rank: number;
  /** Pairs of stars. */
  segments: SkyLine[];
}

export interface BodyObject extends SceneObject<'planet' | 'sun' | 'moon'> {
  id: SolarSystemBody;
  magnitude: number;
  illuminatedFraction: number;
  sunDirection: Vector3;
}

export interface OverflightObject extends SceneObject<Overflight['kind']> {
  magnitude: number | null;
  isEclipsed: boolean;
  heightKm: number;
  /** The recent path, which ends at `direction`. */
  trail: SkyLine;
}

export interface MeteorObject extends SceneObject<'meteor'> {
  trail: SkyLine;
  event: SkyEvent;
}

export type SkyObject =
  StarObject | ConstellationObject | BodyObject | OverflightObject | MeteorObject;

/** What is above the horizon. An omitted layer is not drawn. */
export interface SkyScene {
  /** Brightest first. */
  stars?: StarObject[];
  constellations?: ConstellationObject[];
  bodies?: BodyObject[];
  /** Satellites are sorted by brightness. */
  overflights?: OverflightObject[];
  meteors?: MeteorObject[];
  hasGrid?: boolean;
  hasCompass?: boolean;
}

export function isAboveHorizon(direction: Vector3): boolean {
  return direction[2] >= 0;
}

/** The objects of `scene` that have a name, in order of interest. */
export function listNamedObjects(scene: SkyScene): SkyObject[] {
  const { bodies = [], overflights = [], meteors = [], stars = [], constellations = [] } = scene;
  return [
    ...bodies,
    ...overflights,
    ...meteors,
    ...stars.filter(({ name }) => name),
    ...constellations,
  ];
}
