import type { Image, Page, RouteOutput, Routes } from '@nightdome/contracts';
import { and, desc, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import { serializeImage } from './serialize-image.ts';
import { type ImageRow, images } from './tables.ts';

function selectReadyImages(
  { database }: ServerContext,
  cameraId: string,
  limit: number,
  condition?: SQL,
): ImageRow[] {
  return database
    .select()
    .from(images)
    .where(and(eq(images.cameraId, cameraId), eq(images.state, 'ready'), condition))
    .orderBy(desc(images.takenAtMs), desc(images.id))
    .limit(limit)
    .all();
}

export function findLatestImage(context: ServerContext, cameraId: string): ImageRow | undefined {
  return selectReadyImages(context, cameraId, 1)[0];
}

export function findImage({ database }: ServerContext, imageId: string): ImageRow | undefined {
  return database.select().from(images).where(eq(images.id, imageId)).get();
}

export function listImages(
  context: ServerContext,
  cameraId: string,
  { cursor, limit, from, to, period }: RouteOutput<Routes['listImages'], 'query'>,
): Page<Image> {
  const condition = and(
    createCursorCondition(cursor, images.takenAtMs, images.id),
    from ? gte(images.takenAtMs, Date.parse(from)) : undefined,
    to ? lte(images.takenAtMs, Date.parse(to)) : undefined,
    period && eq(images.isNight, period === 'night'),
  );
  return createPage(
    selectReadyImages(context, cameraId, limit + 1, condition),
    limit,
    (image) => [image.takenAtMs, image.id],
    (image) => serializeImage(context, image),
  );
}
