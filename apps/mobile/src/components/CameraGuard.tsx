import type { Camera } from '@nightdome/contracts';
import { Fragment, type ReactNode } from 'react';
import { useCameras } from '../hooks/useCameras.ts';
import { useSelectedCamera } from '../hooks/useSelectedCamera.ts';
import { NoCameraState } from './NoCameraState.tsx';
import { QueryView } from './QueryView.tsx';
import { Screen } from './Screen.tsx';

export interface CameraGuardProps {
  /** Title of the screen that is shown while there is no camera. */
  title: string;
  /** Renders a whole screen. It is remounted when another camera is selected. */
  children: (camera: Camera) => ReactNode;
}

function NoCameraScreen({ title }: { title: string }): ReactNode {
  const cameras = useCameras();
  return (
    <Screen title={title}>
      <QueryView query={cameras}>{() => <NoCameraState />}</QueryView>
    </Screen>
  );
}

export function CameraGuard({ title, children }: CameraGuardProps): ReactNode {
  const camera = useSelectedCamera();
  return camera ? (
    <Fragment key={camera.id}>{children(camera)}</Fragment>
  ) : (
    <NoCameraScreen title={title} />
  );
}
