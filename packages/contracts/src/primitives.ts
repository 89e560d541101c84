import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PAGE_SIZE, MAX_URL_LENGTH } from './limits.ts';

export const idSchema = z.string().min(1).max(64);
/** ISO 8601 instant in UTC. */
export const timestampSchema = z.iso.datetime({ offset: true });
/** Calendar date as YYYY-MM-DD. */
export const dateSchema = z.iso.date();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const percentSchema = z.number().min(0).max(100);

/** The pattern repeats the scheme and host check because React Native's URL accepts any string. */
export const httpUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH)
  .regex(/^https?:\/\/[^\s/?#:]/i, 'Expected an http or https URL with a host')
  .check(z.url());

/** Position in a full frame, 0-based from the centre of the top-left pixel. */
export const pixelPointSchema = z.object({ x: z.number(), y: z.number() });
export type PixelPoint = z.infer<typeof pixelPointSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Formats Unix milliseconds as ISO 8601 UTC; null passes through. */
export function formatTimestamp(timeMs: number): string;
export function formatTimestamp(timeMs: number | null): string | null;
export function formatTimestamp(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}
