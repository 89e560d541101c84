import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';

export function createReadingsModule(_context: ServerContext): ServerModule {
  return { handlers: {} };
}
