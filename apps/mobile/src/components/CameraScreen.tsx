import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { CameraGuard } from './CameraGuard.tsx';
import { CameraSwitcher } from './CameraSwitcher.tsx';
import { Screen, type ScreenProps } from './Screen.tsx';

export interface CameraScreenProps extends Omit<ScreenProps, 'children'> {
  children: (camera: Camera) => ReactNode;
}

/** A `Screen` about the selected camera. */
export function CameraScreen({ children, ...screenProps }: CameraScreenProps): ReactNode {
  return (
    <CameraGuard title={screenProps.title}>
      {(camera) => (
        <Screen subtitle={<CameraSwitcher />} {...screenProps}>
          {children(camera)}
        </Screen>
      )}
    </CameraGuard>
  );
}
