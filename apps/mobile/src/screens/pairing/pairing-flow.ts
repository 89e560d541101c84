import type { Camera, Site, WifiCredentials } from '@nightdome/contracts';
import { callApi } from '../../services/api-client.ts';
import { queryClient } from '../../services/query-client.ts';
import { useSessionStore } from '../../stores/session-store.ts';
import { type HotspotOptions, sendSetupRequest } from './hotspot-client.ts';
import { pollUntilValue } from './poll-until.ts';

export const PAIRING_STEPS = ['register', 'join', 'send', 'wait'] as const;
export type PairingStep = (typeof PAIRING_STEPS)[number];

export type PairingOutcome =
  { kind: 'online'; cameraId: string } | { kind: 'hotspotNotFound' | 'cameraNotSeen' };

export interface PairingInput {
  /** An existing camera, or the details of a new one. */
  target: Camera | (Site & { name: string });
  wifi: WifiCredentials;
}

export interface PairingOptions extends HotspotOptions {
  onStep: (step: PairingStep) => void;
}

function refreshCameraList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['listCameras'] });
}

async function ensureCamera({ target }: PairingInput, deviceId: string): Promise<Camera> {
  if ('id' in target) return target;
  const camera = await callApi('createCamera', { body: { kind: 'own', ...target, deviceId } });
  await refreshCameraList();
  return camera;
}

/** During a Wi-Fi change the status stays "online" for minutes, so the token must be used too. */
async function fetchOnlineCamera(
  { id, status }: Camera,
  signal: AbortSignal,
): Promise<Camera | null> {
  const input = { params: { id } };
  const camera = await callApi('getCamera', input, { signal });
  if (camera.status !== 'online') return null;
  if (status === 'pairing') return camera;
  return (await callApi('getEnrollment', input, { signal })).isPending ? null : camera;
}

/** The Wi-Fi credentials go only to the camera; the server sees the enrollment token instead. */
export async function runPairing(
  input: PairingInput,
  options: PairingOptions,
): Promise<PairingOutcome> {
  const { label, signal, onStep } = options;
  onStep('register');
  const camera = await ensureCamera(input, label.deviceId);
  const params = { id: camera.id };
  const { enrollmentToken } = await callApi('createEnrollmentToken', { params }, { signal });

  onStep('join');
  const { serverUrl } = useSessionStore.getState();
  const request = { pairingCode: label.pairingCode, wifi: input.wifi, serverUrl, enrollmentToken };
  const wasReached = await sendSetupRequest(options, request, () => onStep('send'));
  if (!wasReached) return { kind: 'hotspotNotFound' };

  onStep('wait');
  const onlineCamera = await pollUntilValue(() => fetchOnlineCamera(camera, signal), signal);
  if (!onlineCamera) return { kind: 'cameraNotSeen' };
  await refreshCameraList();
  return { kind: 'online', cameraId: camera.id };
}
