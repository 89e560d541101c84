import { getTonightInterval, getTwilightTimes } from '@nightdome/astronomy';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { findTimeZone, getLocalTimeRules, serializeTwilight } from './local-time.ts';

export function createSitesModule({ clock }: ServerContext): ServerModule {
  return {
    handlers: {
      previewSite({ body }) {
        const site = { ...body, elevationM: 0 };
        const nowMs = clock.getTimeMs();
        return {
          ...getLocalTimeRules(findTimeZone(site), nowMs),
          ...serializeTwilight(getTwilightTimes(site, getTonightInterval(site, nowMs))),
        };
      },
    },
  };
}
