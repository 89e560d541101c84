import { sort } from 'd3-array';
import { and, eq, inArray, notExists } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { generateId } from '../../security/secrets.ts';
import { events } from '../events/tables.ts';
import { type Contribution, isMeteorEvent } from './contributions.ts';
import { type FireballRow, fireballs, networkObservations } from './tables.ts';
import type { CorrelationResult } from './worker-tasks.ts';

/** The usual threshold of a fireball. A fainter meteor is listed only once it is solved. */
const MAX_UNSOLVED_MAGNITUDE = -4;

interface Membership {
  fireballId: string | null;
  residualDeg: number | null;
  clockOffsetS: number | null;
}

const NO_MEMBERSHIP: Membership = { fireballId: null, residualDeg: null, clockOffsetS: null };

function setMembership(
  { database }: ServerContext,
  eventId: string,
  { fireballId, residualDeg, clockOffsetS }: Membership,
): void {
  database.update(events).set({ fireballId }).where(eq(events.id, eventId)).run();
  database
    .update(networkObservations)
    .set({ residualDeg, clockOffsetS })
    .where(eq(networkObservations.eventId, eventId))
    .run();
}

function saveFireball({ database }: ServerContext, id: string, result: CorrelationResult): void {
  const values = { atMs: result.timeMs, solution: result.solution, reason: result.reason };
  database
    .insert(fireballs)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: fireballs.id, set: values })
    .run();
}

/** A solution cannot be recomputed once one of its cameras is deleted or has left the network. */
function hasFinalSolution(fireball: FireballRow, contributions: Contribution[]): boolean {
  const hasWithdrawnCamera =
    fireball.deletedCameraCount > 0 ||
    contributions.some(
      ({ event, camera }) => event.fireballId === fireball.id && !camera.inNetwork,
    );
  return fireball.solution !== null && hasWithdrawnCamera;
}

function isBrightMeteor({ event: { magnitude } }: Contribution): boolean {
  return magnitude === null || magnitude <= MAX_UNSOLVED_MAGNITUDE;
}

/** The cameras in `members` whose owners had no part in the solution of `previous`. */
function listUnnotifiedCameraIds(members: Contribution[], previous?: FireballRow): string[] {
  const notifiedOwnerIds = members
    .filter(({ event }) => previous?.solution && event.fireballId === previous.id)
    .map(({ camera }) => camera.ownerId);
  const newMembers = members.filter(({ camera }) => !notifiedOwnerIds.includes(camera.ownerId));
  return [...new Set(newMembers.map(({ camera }) => camera.id))];
}

function deleteEmptyFireballs({ database }: ServerContext, fireballIds: string[]): void {
  const memberEvents = database.select().from(events).where(eq(events.fireballId, fireballs.id));
  database
    .delete(fireballs)
    .where(
      and(
        inArray(fireballs.id, fireballIds),
        eq(fireballs.deletedCameraCount, 0),
        notExists(memberEvents),
      ),
    )
    .run();
}

/**
 * Replaces the grouping of `contributions` with `results`. A result keeps the id of a fireball
 * that one of its members belonged to, preferring a solved one, so that links stay valid.
 */
export function storeCorrelation(
  context: ServerContext,
  contributions: Contribution[],
  results: CorrelationResult[],
): void {
  const previousIds = contributions.flatMap(({ event }) => event.fireballId ?? []);
  const previousRows = context.database
    .select()
    .from(fireballs)
    .where(inArray(fireballs.id, previousIds))
    .all();
  const unclaimedRows = new Set(sort(previousRows, ({ solution }) => solution === null));
  for (const { event } of contributions) {
    if (!isMeteorEvent(event)) setMembership(context, event.id, NO_MEMBERSHIP);
  }

  for (const result of results) {
    const eventIds = new Set(result.members.map(({ observation }) => observation.eventId));
    const members = contributions.filter(({ event }) => eventIds.has(event.id));
    const previous = [...unclaimedRows].find(({ id }) =>
      members.some(({ event }) => event.fireballId === id),
    );
    const isFinal = previous && hasFinalSolution(previous, contributions);
    const isFireball = isFinal || result.solution || members.some(isBrightMeteor);
    const fireballId = isFireball ? (previous?.id ?? generateId()) : null;
    if (isFinal && !result.solution) continue;

    for (const member of result.members) {
      setMembership(context, member.observation.eventId, { ...member, fireballId });
    }
    if (fireballId === null) continue;
    if (!isFinal) {
      saveFireball(context, fireballId, result);
      if (previous) unclaimedRows.delete(previous);
    }
    const cameraIds = result.solution ? listUnnotifiedCameraIds(members, previous) : [];
    if (cameraIds.length > 0) {
      context.events.emit('fireballSolved', { fireballId, atMs: result.timeMs, cameraIds });
    }
  }
  deleteEmptyFireballs(context, previousIds);
}
