import {
  formatHotspotSsid,
  hotspotRoutes,
  type PairingLabel,
  SECOND_MS,
  type SetupRequest,
  type SetupStatus,
  setupStatusSchema,
} from '@nightdome/contracts';
import axios, { isAxiosError } from 'axios';
import type { HotspotConnection, HotspotConnector } from '../../platform/hotspot-connector.ts';
import { convertAxiosError } from '../../services/api-client.ts';
import { hasErrorCode } from '../../services/request-error.ts';
import { pollUntilValue } from './poll-until.ts';

const HOTSPOT_TIMEOUT_MS = 5 * SECOND_MS;

export interface HotspotOptions {
  label: PairingLabel;
  connector: HotspotConnector;
  signal: AbortSignal;
  onManualJoinNeeded: () => void;
}

interface ReachedCamera {
  url: string;
  status: SetupStatus;
}

/** Bypasses the API client, so the session token is never sent to a camera. */
async function postToCamera(url: string, body: object, signal: AbortSignal): Promise<unknown> {
  try {
    return (await axios.post(url, body, { signal, timeout: HOTSPOT_TIMEOUT_MS })).data;
  } catch (error) {
    throw isAxiosError(error) ? convertAxiosError(error) : error;
  }
}

/** Gives null when another device answers at the camera's address. */
async function findCamera(
  connection: HotspotConnection,
  { label, signal }: HotspotOptions,
): Promise<ReachedCamera | null> {
  const url = await connection.resolveCameraUrl().catch(() => null);
  if (url === null) return null;
  const { deviceId, pairingCode } = label;
  const reply = await postToCamera(
    url + hotspotRoutes.getSetupStatus.path,
    { pairingCode },
    signal,
  );
  const status = setupStatusSchema.safeParse(reply).data;
  return status?.deviceId === deviceId ? { url, status } : null;
}

/** Joins the hotspot while `operation` runs. Gives null when the camera does not answer. */
async function runOnHotspot<Result>(
  options: HotspotOptions,
  operation: (camera: ReachedCamera) => Promise<Result>,
): Promise<Result | null> {
  const { label, connector, signal, onManualJoinNeeded } = options;
  const hotspot = { ssid: formatHotspotSsid(label.deviceId), password: label.pairingCode };
  const connection = await connector.connectToHotspot(hotspot);
  try {
    if (!connection.isJoined) onManualJoinNeeded();
    const camera = await pollUntilValue(() => findCamera(connection, options), signal);
    return camera && (await operation(camera));
  } finally {
    await connection.disconnect();
  }
}

export function fetchSetupStatus(options: HotspotOptions): Promise<SetupStatus | null> {
  return runOnHotspot(options, async ({ status }) => status);
}

/** Returns whether the camera was reached. */
export async function sendSetupRequest(
  options: HotspotOptions,
  request: SetupRequest,
  onReached: () => void,
): Promise<boolean> {
  const result = await runOnHotspot(options, async ({ url }) => {
    onReached();
    await postToCamera(url + hotspotRoutes.submitSetup.path, request, options.signal).catch(
      (error: unknown) => {
        // The hotspot may close before its reply arrives; polling the server shows the result.
        if (!hasErrorCode(error, 'NETWORK_UNREACHABLE', 'REQUEST_TIMEOUT')) throw error;
      },
    );
  });
  return result !== null;
}
