import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { getHealth } from './get-health.ts';

export function createHealthModule(context: ServerContext): ServerModule {
  return { handlers: { getHealth: ({ camera }) => getHealth(context, camera) } };
}
