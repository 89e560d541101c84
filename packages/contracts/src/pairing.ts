import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './durations.ts';
import { httpUrlSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export * from './pairing-label.ts';

export const PAIRING_POLL_INTERVAL_MS = 3 * SECOND_MS;
export const PAIRING_TIMEOUT_MS = 3 * MINUTE_MS;

/** Address of a camera on its own hotspot. Only production entries and adapters use it. */
export const HOTSPOT_ENDPOINT = { host: '10.42.0.1', port: 8420 } as const;
export const HOTSPOT_URL = `http://${HOTSPOT_ENDPOINT.host}:${HOTSPOT_ENDPOINT.port}`;

export const deviceIdSchema = z.string().trim().min(1).max(64);
export const secretTokenSchema = z.string().min(1).max(128);

function countUtf8Bytes(text: string): number {
  return [...text].reduce((sum, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return sum + 1 + [0x80, 0x800, 0x10000].filter((limit) => codePoint >= limit).length;
  }, 0);
}

function isSingleLineOfLength(text: string, minBytes: number, maxBytes: number): boolean {
  if (text.length > maxBytes || [...text].some((character) => character < ' ')) return false;
  const byteCount = countUtf8Bytes(text);
  return byteCount >= minBytes && byteCount <= maxBytes;
}

/** Neither value is trimmed, because spaces are significant. An open network has no password. */
export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .refine((ssid) => isSingleLineOfLength(ssid, 1, 32), 'Expected 1 to 32 bytes on one line'),
  password: z
    .string()
    .refine(
      (password) =>
        password === '' ||
        /^[0-9a-f]{64}$/i.test(password) ||
        isSingleLineOfLength(password, 8, 63),
      'Expected 8 to 63 bytes on one line, 64 hex digits or an empty string',
    ),
});
export type WifiCredentials = z.infer<typeof wifiCredentialsSchema>;

/** Why the camera's last setup attempt ended with its hotspot open again. */
export const setupFailureSchema = z.enum([
  'wrongPassword',
  'networkNotFound',
  'noIpAddress',
  'joinFailed',
  'serverUnreachable',
  'enrollmentRejected',
]);
export type SetupFailure = z.infer<typeof setupFailureSchema>;

const hotspotRequestSchema = z.object({ pairingCode: z.string().max(64) });

export const setupRequestSchema = hotspotRequestSchema.extend({
  wifi: wifiCredentialsSchema,
  serverUrl: httpUrlSchema,
  enrollmentToken: secretTokenSchema,
});
export type SetupRequest = z.infer<typeof setupRequestSchema>;

export const setupStatusSchema = z.object({
  deviceId: deviceIdSchema,
  lastFailure: setupFailureSchema.nullable(),
  /** Networks in range before the hotspot opened, strongest first. */
  visibleSsids: z.array(z.string()),
});
export type SetupStatus = z.infer<typeof setupStatusSchema>;

/** Served by the camera on its hotspot, not by the server. `pairingCode` authenticates them. */
export const hotspotRoutes = {
  getSetupStatus: {
    method: 'POST',
    path: '/status',
    access: 'visitor',
    summary: 'The cause of the last failed setup and the networks in range',
    body: hotspotRequestSchema,
    response: setupStatusSchema,
  },
  submitSetup: {
    method: 'POST',
    path: '/setup',
    access: 'visitor',
    summary: 'Close the hotspot, join the Wi-Fi network and enroll with the server',
    body: setupRequestSchema,
  },
} as const satisfies RouteTable;

export const pairingRoutes = {
  createEnrollmentToken: {
    method: 'POST',
    path: '/cameras/:id/enrollment',
    access: 'user',
    summary: 'Issue a single-use enrollment token; a connected camera opens its hotspot',
    response: z.object({ enrollmentToken: z.string(), expiresAt: timestampSchema }),
    status: 201,
  },
  getEnrollment: {
    method: 'GET',
    path: '/cameras/:id/enrollment',
    access: 'user',
    summary: 'Whether the last enrollment token is still unused',
    response: z.object({ isPending: z.boolean() }),
  },
} as const satisfies RouteTable;
