import { createHmac, randomUUID } from 'node:crypto';
import { type Clock, SECOND_MS, type Site } from '@nightdome/contracts';
import { formatFrameFileName } from './type-a-camera.ts';

const SIGNATURE_WINDOW_MS = 300 * SECOND_MS;
const ASSET_TYPES = { camera: 1, image: 2 };
const SENSOR_LABELS = {
  sensor_user_10: 'BME280 (i2c) - Air - Temperature',
  sensor_user_11: 'BME280 (i2c) - Air - Relative Humidity',
  sensor_temp_10: 'cpu_thermal/0',
};

export interface SyncApiOptions {
  serverUrl: string;
  cameraId: string;
  apiUser: string;
  apiKey: string;
  clock: Clock;
}

export interface SyncApiImage {
  bytes: Buffer;
  startMs: number;
  exposureMs: number;
  gain?: number;
  tempC?: number;
  humidityPct?: number;
}

/** Each method rejects unless the server accepts the upload. */
export interface SyncApiClient {
  /** indi-allsky sends this once when capture starts; it names the sensor slots. */
  pushCamera(site: Site): Promise<void>;
  pushImage(image: SyncApiImage): Promise<void>;
}

/** The upload side of indi-allsky, on a computer whose time zone is UTC. */
export function createSyncApiClient({
  serverUrl,
  cameraId,
  apiUser,
  apiKey,
  clock,
}: SyncApiOptions): SyncApiClient {
  const cameraUuid = randomUUID();
  const bootedAtMs = clock.getTimeMs();

  async function putAsset(
    asset: keyof typeof ASSET_TYPES,
    fields: object,
    media: File,
  ): Promise<void> {
    const metadata = JSON.stringify({
      type: ASSET_TYPES[asset],
      utc_offset: 0,
      ...fields,
      file_size: media.size,
    });
    const windowIndex = Math.floor(clock.getTimeMs() / SIGNATURE_WINDOW_MS);
    const signature = createHmac('sha3-512', apiKey)
      .update(`${windowIndex}${metadata}`)
      .digest('hex');
    const body = new FormData();
    body.append('metadata', new File([metadata], 'metadata.json', { type: 'application/json' }));
    body.append('media', media);
    const response = await fetch(`${serverUrl}/ingest/indi-allsky/${cameraId}/sync/v1/${asset}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${apiUser}:${signature}` },
      body,
    });
    const reply = await response.text();
    if (!response.ok)
      throw new Error(`SyncAPI ${asset} upload failed with ${response.status}: ${reply}`);
  }

  return {
    pushCamera({ lat, lon, elevationM }) {
      const location = { latitude: lat, longitude: lon, elevation: elevationM };
      const fields = { uuid: cameraUuid, name: 'CCD Simulator', ...location, data: SENSOR_LABELS };
      return putAsset('camera', fields, new File([], 'bogus.ext'));
    },
    pushImage({ bytes, startMs, exposureMs, gain = 1, tempC = 0, humidityPct = 0 }) {
      const endMs = startMs + exposureMs;
      const fields = {
        camera_uuid: cameraUuid,
        createDate: Math.floor(endMs / SECOND_MS),
        exposure: exposureMs / SECOND_MS,
        exp_elapsed: exposureMs / SECOND_MS,
        gain,
        data: {
          uptime: Math.floor((clock.getTimeMs() - bootedAtMs) / SECOND_MS),
          temp_display: 'c',
          sensor_user_10: tempC,
          sensor_user_11: humidityPct,
          sensor_temp_10: tempC + 34,
        },
      };
      return putAsset(
        'image',
        fields,
        new File([new Uint8Array(bytes)], formatFrameFileName(endMs)),
      );
    },
  };
}
