import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  type Clock,
  httpUrlSchema,
  type ReceiverKind,
  type ReceiverPosition,
  SECOND_MS,
  type Site,
} from '@nightdome/contracts';
import axios from 'axios';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { ServerClient } from '../link/server-client.ts';
import { waitForTimeoutOrAbort } from '../timers.ts';
import { parseAircraftFeed } from './aircraft-feed.ts';
import { parseRadiosondeFeed } from './radiosonde-feed.ts';
import { ReceiverRelay } from './receiver-relay.ts';

/** Linear interpolation over this step misplaces a turning aircraft by about 15 m. */
const AIRCRAFT_POLL_INTERVAL_MS = 5 * SECOND_MS;
const BALLOON_POLL_INTERVAL_MS = 15 * SECOND_MS;
const FEED_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_FEED_BYTES = 20 * 1024 * 1024;

/** The environment variables that configure the owner's receivers. */
export const receiversConfigSchema = z.object({
  /** URL or absolute path of `aircraft.json`. */
  AIRCRAFT_FEED: z
    .union([httpUrlSchema, z.string().refine((text) => path.isAbsolute(text))], {
      error: 'Expected an http or https URL, or an absolute path',
    })
    .optional(),
  /** URL of the web interface of radiosonde_auto_rx. */
  RADIOSONDE_URL: httpUrlSchema.optional(),
});
export type ReceiversConfig = z.infer<typeof receiversConfigSchema>;

export interface ReceiverOptions {
  config: ReceiversConfig;
  client: ServerClient;
  clock: Clock;
  logger: Logger;
  getSite: () => Site;
  /** Aborted when the agent stops or loses its enrollment. */
  signal: AbortSignal;
}

interface Feed {
  kind: ReceiverKind;
  location: string;
  parseFeed: (document: unknown, nowMs: number) => ReceiverPosition[];
  pollIntervalMs: number;
}

async function readFeed(location: string, signal: AbortSignal): Promise<unknown> {
  if (path.isAbsolute(location)) return JSON.parse(await readFile(location, 'utf8'));
  const { data } = await axios.get<string>(location, {
    responseType: 'text',
    timeout: FEED_TIMEOUT_MS,
    maxContentLength: MAX_FEED_BYTES,
    proxy: false,
    signal,
  });
  return JSON.parse(data);
}

async function repeatUntilAborted(
  operation: () => Promise<void>,
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await operation();
    await waitForTimeoutOrAbort(intervalMs, signal);
  }
}

function startFeed(feed: Feed, { client, clock, logger, getSite, signal }: ReceiverOptions): void {
  const relay = new ReceiverRelay({
    kind: feed.kind,
    readPositions: async () =>
      feed.parseFeed(await readFeed(feed.location, signal), clock.getTimeMs()),
    sendReport: (body) => client.callRoute('reportReceiverPositions', { body }),
    getSite,
    clock,
    logger,
  });
  // Polling does not await the upload, so a slow server leaves no gap in the paths.
  let pendingFlush: Promise<void> | null = null;
  const relayPositions = async (): Promise<void> => {
    await relay.pollReceiver();
    if (!signal.aborted) pendingFlush ??= relay.flushQueue().finally(() => (pendingFlush = null));
  };
  void repeatUntilAborted(relayPositions, feed.pollIntervalMs, signal);
}

/** Relays each configured receiver until `options.signal` aborts. */
export function startReceivers(options: ReceiverOptions): void {
  const { AIRCRAFT_FEED, RADIOSONDE_URL } = options.config;
  if (AIRCRAFT_FEED) {
    const feed: Feed = {
      kind: 'aircraft',
      location: AIRCRAFT_FEED,
      parseFeed: parseAircraftFeed,
      pollIntervalMs: AIRCRAFT_POLL_INTERVAL_MS,
    };
    startFeed(feed, options);
  }
  if (RADIOSONDE_URL) {
    const feed: Feed = {
      kind: 'balloon',
      location: RADIOSONDE_URL.replace(/(\/|\/get_telemetry_archive)?$/, '/get_telemetry_archive'),
      parseFeed: parseRadiosondeFeed,
      pollIntervalMs: BALLOON_POLL_INTERVAL_MS,
    };
    startFeed(feed, options);
  }
}
