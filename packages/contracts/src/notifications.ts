import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './durations.ts';
import { createPageSchema, idSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const MIN_NOTIFICATION_INTERVAL_MS = 15 * MINUTE_MS;
export const MAX_NOTIFICATION_WAIT_MS = 50 * SECOND_MS;

/** Whether a notification may follow the one of its type that was given at `previousMs`. */
export function isNotificationAllowed(previousMs: number | undefined, nowMs: number): boolean {
  return Math.abs(nowMs - (previousMs ?? -Infinity)) >= MIN_NOTIFICATION_INTERVAL_MS;
}

export const notificationTypeSchema = z.enum(['meteor', 'aurora', 'fireball', 'cameraOffline']);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationPreferencesSchema = z.object({
  meteor: z.boolean(),
  aurora: z.boolean(),
  fireball: z.boolean(),
  cameraOffline: z.boolean(),
  /** Also send each notification by email, which reaches a closed app. */
  byEmail: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const pushMessageSchema = z.object({
  /** Increases with each message. */
  id: z.int(),
  type: notificationTypeSchema,
  cameraId: idSchema,
  cameraName: z.string(),
  /** The id of the event, of the fireball, or of the camera that is offline. */
  subjectId: idSchema,
  /** When the event happened, or when the camera was last seen. */
  at: timestampSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const notificationRoutes = {
  getNotificationPreferences: {
    method: 'GET',
    path: '/account/notifications',
    access: 'user',
    summary: 'Which notifications the user receives; all start off',
    response: notificationPreferencesSchema,
  },
  updateNotificationPreferences: {
    method: 'PATCH',
    path: '/account/notifications',
    access: 'user',
    summary: 'Change notification preferences; the user has a pushToken while any type is on',
    body: notificationPreferencesSchema.partial(),
    response: notificationPreferencesSchema,
  },
  listPushMessages: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: "Long poll: the last day's messages after the id `after`, newest first",
    query: z.object({
      after: z.coerce.number<number>().int().default(0),
      waitMs: z.coerce.number<number>().min(0).max(MAX_NOTIFICATION_WAIT_MS).default(0),
    }),
    response: createPageSchema(pushMessageSchema),
  },
} as const satisfies RouteTable;
