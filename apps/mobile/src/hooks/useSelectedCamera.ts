import type { Camera } from '@nightdome/contracts';
import { useSessionStore } from '../stores/session-store.ts';
import { useCameras } from './useCameras.ts';

/** The camera that all tabs show: the selected one, else the first; null without any. */
export function useSelectedCamera(): Camera | null {
  const selectedCameraId = useSessionStore((session) => session.selectedCameraId);
  const cameras = useCameras().data?.items ?? [];
  return cameras.find(({ id }) => id === selectedCameraId) ?? cameras[0] ?? null;
}
