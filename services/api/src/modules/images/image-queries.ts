import type { Image, Page, RouteOutput, Routes } from '@nightdome/contracts';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { ServerContext, StorageContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import { definePreparedQuery, defineRowQueries } from '../../database/prepared-queries.ts';
import { serializeImage } from './serialize-image.ts';
import { type ImageRow, images } from './tables.ts';

export const imageRows = defineRowQueries(images, images.id);
const NEWEST_FIRST = [desc(images.takenAtMs), desc(images.id)];

const getLatestImageQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(images)
    .where(and(eq(images.cameraId, sql.placeholder('cameraId')), eq(images.state, 'ready')))
    .orderBy(...NEWEST_FIRST)
    .prepare(),
);

export function findLatestImage(
  { database }: ServerContext,
  cameraId: string,
): ImageRow | undefined {
  return getLatestImageQuery(database).get({ cameraId });
}

export function findImage({ database }: StorageContext, imageId: string): ImageRow | undefined {
  return imageRows.findRow(database, imageId);
}

export function listImages(
  context: ServerContext,
  cameraId: string,
  { cursor, limit, from, to, period }: RouteOutput<Routes['listImages'], 'query'>,
): Page<Image> {
  const condition = and(
    eq(images.cameraId, cameraId),
    eq(images.state, 'ready'),
    createCursorCondition(cursor, images.takenAtMs, images.id),
    from ? gte(images.takenAtMs, Date.parse(from)) : undefined,
    to ? lte(images.takenAtMs, Date.parse(to)) : undefined,
    period && eq(images.isNight, period === 'night'),
  );
  return createPage(
    context.database
      .select()
      .from(images)
      .where(condition)
      .orderBy(...NEWEST_FIRST)
      .limit(limit + 1)
      .all(),
    limit,
    (image) => [image.takenAtMs, image.id],
    (image) => serializeImage(context, image),
  );
}
