import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { correlateEventJob } from './correlate-event-job.ts';
import { exportEventEcsv } from './export-ecsv.ts';
import { getFireball, listPublicFireballs } from './fireball-queries.ts';
import { anonymizeContributions, submitEvent } from './network-membership.ts';

export function createFireballsModule(context: ServerContext): ServerModule {
  context.events.on('eventRecorded', ({ camera, event }) => submitEvent(context, camera, event));
  context.events.on('eventChanged', ({ camera, event }) => submitEvent(context, camera, event));
  context.events.on('cameraDeleting', ({ camera }) => anonymizeContributions(context, camera));

  return {
    handlers: {
      listFireballs: ({ query }) => listPublicFireballs(context, query),
      getFireball: ({ params }) => getFireball(context, params.id, null),
      getAccountFireball: ({ params, user }) => getFireball(context, params.id, user.id),
      exportEventEcsv({ params, user, response }) {
        const { fileName, text } = exportEventEcsv(context, user, params.id);
        response.attachment(fileName).type('text/plain').send(text);
      },
    },
    jobs: [correlateEventJob],
  };
}
