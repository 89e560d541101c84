import { ApiError, formatTimestamp, LONG_POLL_TIMEOUT_MS } from '@nightdome/contracts';
import { inspectImage } from '@nightdome/imaging';
import type { ServerContext } from '../../context.ts';
import { LongPollHub } from '../../http/long-poll.ts';
import type { ServerModule } from '../../server-module.ts';
import { recordSettingsReport } from '../camera-settings/settings-store.ts';
import { recordEvent } from '../events/record-event.ts';
import { recordHeartbeat } from '../health/record-heartbeat.ts';
import { ingestImage } from '../images/ingest-image.ts';
import { getDeviceConfiguration } from './device-configuration.ts';

export function createDeviceLinkModule(context: ServerContext): ServerModule {
  const longPolls = new LongPollHub(context.shutdownSignal);
  context.events
    .on('deviceConfigurationChanged', ({ cameraId }) => longPolls.notifyKey(cameraId))
    .on('cameraUpdated', ({ camera }) => longPolls.notifyKey(camera.id))
    .on('cameraDeleting', ({ camera }) => longPolls.notifyKey(camera.id));

  return {
    handlers: {
      getServerTime: () => ({ at: formatTimestamp(context.clock.getTimeMs()) }),

      sendHeartbeat: ({ camera, body }) => recordHeartbeat(context, camera.id, body),

      async uploadImage({ camera, body: { takenAt, endAt, sensors, ...fields }, file, spoolPath }) {
        const takenAtMs = Date.parse(takenAt);
        await ingestImage(context, camera, {
          ...fields,
          bytes: file,
          spoolPath,
          senderKey: String(takenAtMs),
          takenAtMs,
          timeSource: 'agent',
          window: { startMs: takenAtMs, endMs: Date.parse(endAt) },
          sensorValues: sensors,
        });
      },

      async uploadDetection({ camera, body, file }) {
        const { fileExtension } = await inspectImage(file);
        if (fileExtension !== 'jpg') {
          throw new ApiError('NOT_AN_IMAGE', `crop must be a JPEG; received ${fileExtension}`);
        }
        await recordEvent(context, camera, body, file);
      },

      async pollDeviceConfiguration({ camera, query, response }) {
        const configuration = getDeviceConfiguration(context, camera);
        if (configuration.revision !== query.revision) return configuration;
        await longPolls.waitForKey(camera.id, LONG_POLL_TIMEOUT_MS, response);
        // An error makes the camera wait before its next poll, and the database may be closed.
        if (context.shutdownSignal.aborted) throw new ApiError('SERVER_BUSY', 'Shutting down');
        return getDeviceConfiguration(context, camera);
      },

      reportDeviceSettings: ({ camera, body }) => ({
        version: recordSettingsReport(context, camera.id, body),
      }),
    },
  };
}
