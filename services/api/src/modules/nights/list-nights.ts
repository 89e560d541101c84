import type { Night, Page, RouteOutput, Routes } from '@nightdome/contracts';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import type { MediaAudience } from '../media/media-urls.ts';
import { requestPreview } from './build-triggers.ts';
import { isNightInProgress } from './night-queries.ts';
import { createEventCounter, serializeNight } from './serialize-night.ts';
import { nights } from './tables.ts';

export function listNights(
  context: ServerContext,
  cameraIds: string[],
  { cursor, limit }: RouteOutput<Routes['listNights'], 'query'>,
): Page<Night> {
  const rows = context.database
    .select()
    .from(nights)
    .where(
      and(
        inArray(nights.cameraId, cameraIds),
        createCursorCondition(cursor, nights.startMs, nights.id),
      ),
    )
    .orderBy(desc(nights.startMs), desc(nights.id))
    .limit(limit + 1)
    .all();
  const countEvents = createEventCounter(context, rows);
  return createPage(
    rows,
    limit,
    (night) => [night.startMs, night.id],
    (night) => serializeNight(context, requestPreview(context, night), 'owner', countEvents),
  );
}

/** The camera's newest night that has ended and has products, with addresses for `audience`. */
export function findLastNight(
  context: ServerContext,
  cameraId: string,
  audience: MediaAudience,
): Night | null {
  const night = context.database
    .select()
    .from(nights)
    .where(and(eq(nights.cameraId, cameraId), isNotNull(nights.productVersion)))
    .orderBy(desc(nights.startMs))
    .limit(2)
    .all()
    .find((candidate) => !isNightInProgress(context, candidate));
  return night ? serializeNight(context, night, audience) : null;
}
