import type { Clock, Site } from '@nightdome/contracts';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { ServerClient } from '../link/server-client.ts';

/** The environment variables that configure the owner's receivers. */
export const receiversConfigSchema = z.object({});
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

export function startReceivers(_options: ReceiverOptions): void {}
