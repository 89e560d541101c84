import { convertSiteToEcef, getEnuOffsetKm, getVectorLength } from '@nightdome/astronomy';
import { FIREBALL_PAIRING_WINDOW_MS, MINUTE_MS } from '@nightdome/contracts';
import { and, between, gte, inArray, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job-queue.ts';
import { events } from '../events/tables.ts';
import {
  type Contribution,
  convertEventToObservation,
  findContribution,
  isMeteorEvent,
  listContributions,
} from './contributions.ts';
import { storeCorrelation } from './store-correlation.ts';
import { networkObservations } from './tables.ts';

/** A meteor whose time is less certain than this could pair by chance. */
export const MAX_EVENT_INTERVAL_MS = 5 * MINUTE_MS;
/** Cameras further apart cannot both see a meteor more than 5° above their horizons. */
const MAX_BASELINE_KM = 1500;
/** One queue serializes all changes to fireballs. */
const QUEUE_KEY = 'fireballs';

/** The contributions near `seed` in time and space, and all others of their fireballs. */
function listRelatedContributions(context: ServerContext, seed: Contribution): Contribution[] {
  const earliestMs = seed.event.startAtMs - FIREBALL_PAIRING_WINDOW_MS;
  const latestMs = seed.event.endAtMs + FIREBALL_PAIRING_WINDOW_MS;
  const nearbyEvents = listContributions(
    context,
    and(
      between(networkObservations.startAtMs, earliestMs - MAX_EVENT_INTERVAL_MS, latestMs),
      gte(events.endAtMs, earliestMs),
    ),
  )
    .filter(({ observation }) => {
      const offsetKm = getEnuOffsetKm(seed.observation.site, convertSiteToEcef(observation.site));
      return getVectorLength(offsetKm) <= MAX_BASELINE_KM;
    })
    .map(({ event }) => event);
  const eventIds = nearbyEvents.map(({ id }) => id);
  const fireballIds = nearbyEvents.flatMap(({ fireballId }) => fireballId ?? []);
  return listContributions(
    context,
    or(inArray(events.id, eventIds), inArray(events.fireballId, fireballIds)),
  );
}

function canFeedSolver({ event, camera }: Contribution): boolean {
  return camera.inNetwork && isMeteorEvent(event);
}

export function enqueueCorrelation(context: ServerContext, eventId: string): void {
  enqueueJob(
    context,
    correlateEventJob,
    { eventId },
    { queueKey: QUEUE_KEY, deduplicationKey: eventId },
  );
}

/** Regroups and solves everything around one event, which makes the order of arrival irrelevant. */
export const correlateEventJob: JobDefinition<{ eventId: string }> = {
  type: 'correlate-event',
  async run(context, { eventId }) {
    const seed = findContribution(context, eventId);
    if (!seed) return;
    // The job of an event that arrived with this one has already included it in a solution.
    if (canFeedSolver(seed) && seed.observation.residualDeg !== null) return;

    const observations = listRelatedContributions(context, seed)
      .filter(canFeedSolver)
      .map(({ event, observation }) =>
        convertEventToObservation(event, observation.site, observation.calibrationRmsDeg),
      );
    const results = await context.workers.runTask(
      seed.camera.id,
      'correlateObservations',
      observations,
    );

    return () => {
      // While the worker ran, an owner may have withdrawn an event or a camera.
      const contributions = listRelatedContributions(context, seed);
      const usableIds = new Set(contributions.filter(canFeedSolver).map(({ event }) => event.id));
      if (observations.every((observation) => usableIds.has(observation.eventId))) {
        storeCorrelation(context, contributions, results);
      } else {
        enqueueCorrelation(context, eventId);
      }
    };
  },
};
