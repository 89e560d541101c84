import {
  filterByElementAge,
  getElementsStatus,
  observeSatellites,
  type Satellite,
  type TimeInterval,
} from '@nightdome/astronomy';
import {
  HOUR_MS,
  MINUTE_MS,
  type OrbitalElementsStatus,
  type Site,
  type VisiblePass,
} from '@nightdome/contracts';
import { LRUCache } from 'lru-cache';
import { listVisiblePasses } from './visible-passes.ts';

const MAX_ENTRY_COUNT = 600;
/** About a fifth of the catalog can be above one horizon within this time. */
const NEARBY_INTERVAL_MS = 10 * MINUTE_MS;

interface UsableCatalog {
  status: OrbitalElementsStatus;
  satellites: Satellite[];
}

function roundTime(timeMs: number, stepMs: number): number {
  return Math.round(timeMs / stepMs) * stepMs;
}

/** Memoizes the computations that visit every satellite of one loaded catalog. */
export class CatalogCache {
  readonly satellites: Satellite[];
  private readonly results = new LRUCache<string, object>({ max: MAX_ENTRY_COUNT });

  constructor(satellites: Satellite[]) {
    this.satellites = satellites;
  }

  /** The satellites whose elements have not expired at the hour nearest to `timeMs`. */
  getUsableCatalog(timeMs: number): UsableCatalog {
    const hourMs = roundTime(timeMs, HOUR_MS);
    return this.memoizeResult(['usable', hourMs], () => ({
      status: getElementsStatus(this.satellites, hourMs),
      satellites: filterByElementAge(this.satellites, hourMs),
    }));
  }

  /** A superset of the usable satellites that are above the horizon of `site` at `timeMs`. */
  getNearbySatellites(site: Site, timeMs: number): Satellite[] {
    const middleMs = roundTime(timeMs, NEARBY_INTERVAL_MS);
    return this.memoizeResult(['nearby', site, middleMs], () => {
      const { satellites } = this.getUsableCatalog(middleMs);
      const observations = observeSatellites(satellites, site, middleMs, NEARBY_INTERVAL_MS / 2);
      return observations.map(({ satellite }) => satellite);
    });
  }

  getVisiblePasses(site: Site, darkness: TimeInterval): VisiblePass[] {
    return this.memoizeResult(['passes', site, darkness], () =>
      listVisiblePasses(this.satellites, site, darkness),
    );
  }

  private memoizeResult<Result extends object>(keyParts: unknown[], compute: () => Result): Result {
    const key = JSON.stringify(keyParts);
    const result = (this.results.get(key) as Result | undefined) ?? compute();
    this.results.set(key, result);
    return result;
  }
}
