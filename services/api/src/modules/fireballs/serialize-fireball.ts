import {
  EMPTY_FIREBALL_SOLUTION,
  type Fireball,
  FIREBALL_PENDING_MS,
  type FireballContributor,
  type FireballStatus,
  formatTimestamp,
  roundPublicCoordinate,
} from '@nightdome/contracts';
import { group, sort } from 'd3-array';
import type { ServerContext } from '../../context.ts';
import { createMediaUrl, isVisibleToAudience } from '../media/media-urls.ts';
import { type Contribution, listFireballContributions } from './contributions.ts';
import type { FireballRow } from './tables.ts';

const ANONYMOUS_CONTRIBUTOR: FireballContributor = {
  camera: null,
  imageUrl: null,
  residualDeg: null,
  eventId: null,
  clockOffsetS: null,
};

/** Unsolved fireballs that appeared after this time are still pending. */
export function getPendingCutoffMs({ clock }: ServerContext): number {
  return clock.getTimeMs() - FIREBALL_PENDING_MS;
}

function getStatus(context: ServerContext, { solution, atMs }: FireballRow): FireballStatus {
  if (solution) return 'solved';
  return atMs > getPendingCutoffMs(context) ? 'pending' : 'insufficient';
}

function serializeContributor(
  context: ServerContext,
  { camera, event, observation: { site, residualDeg, clockOffsetS } }: Contribution,
  viewerId: string | null,
): FireballContributor {
  const slug = isVisibleToAudience(camera, 'publicPage') ? camera.slug : null;
  const identity = { id: camera.id, name: camera.name, slug };
  if (viewerId !== null && camera.ownerId === viewerId) {
    return {
      camera: { ...identity, lat: site.lat, lon: site.lon },
      imageUrl: createMediaUrl(context, event.cropKey),
      residualDeg,
      eventId: event.id,
      clockOffsetS,
    };
  }
  if (!camera.inNetwork || !isVisibleToAudience(camera, 'network')) return ANONYMOUS_CONTRIBUTOR;
  return {
    ...ANONYMOUS_CONTRIBUTOR,
    camera: {
      ...identity,
      lat: roundPublicCoordinate(site.lat),
      lon: roundPublicCoordinate(site.lon),
    },
    imageUrl: createMediaUrl(context, event.cropKey, 'network'),
    residualDeg,
  };
}

/** Serializes `rows` for the user `viewerId`, or for a visitor when it is null. */
export function serializeFireballs(
  context: ServerContext,
  rows: FireballRow[],
  viewerId: string | null,
): Fireball[] {
  // A meteor that spans two frames gives its camera two events, of which one is shown.
  const contributionsByFireball = group(
    listFireballContributions(
      context,
      rows.map(({ id }) => id),
    ),
    ({ event }) => event.fireballId,
    ({ camera }) => camera.id,
  );
  return rows.map((row) => {
    const activeContributors = Array.from(
      contributionsByFireball.get(row.id)?.values() ?? [],
      ([contribution]) => serializeContributor(context, contribution, viewerId),
    );
    const contributors = sort(
      [
        ...activeContributors,
        ...Array<FireballContributor>(row.deletedCameraCount).fill(ANONYMOUS_CONTRIBUTOR),
      ],
      ({ eventId }) => eventId === null,
      ({ camera }) => camera?.name,
    );
    return {
      id: row.id,
      at: formatTimestamp(row.atMs),
      status: getStatus(context, row),
      reason: row.reason,
      cameraIds: contributors.flatMap(({ camera }) => camera?.id ?? []),
      contributors,
      ...(row.solution ?? EMPTY_FIREBALL_SOLUTION),
    };
  });
}
