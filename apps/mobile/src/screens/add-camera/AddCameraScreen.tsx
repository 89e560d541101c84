import type { Camera } from '@nightdome/contracts';
import { useEffect, useState, type ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/types.ts';
import { selectCamera } from '../../stores/session-store.ts';
import type { NewExternalCamera } from './add-camera-form.ts';
import { AddCameraForm } from './AddCameraForm.tsx';
import type { UploadCredentials } from './upload-credentials.ts';
import { UploadSetup } from './UploadSetup.tsx';

interface CreatedCamera {
  camera: Camera;
  /** Generated credentials that the owner still has to enter in indi-allsky. */
  credentials: UploadCredentials | null;
}

export function AddCameraScreen({ navigation }: RootScreenProps<'AddCamera'>): ReactNode {
  const [created, setCreated] = useState<CreatedCamera | null>(null);

  // Runs after the render in which the form deactivates its LeaveGuard.
  useEffect(() => {
    if (created?.credentials === null) navigation.popTo('Tabs', { screen: 'Cameras' });
  }, [created, navigation]);

  function handleCreated(camera: Camera, request: NewExternalCamera): void {
    selectCamera(camera.id);
    setCreated({
      camera,
      credentials: request.kind === 'typeA' && !request.baseUrl ? request : null,
    });
  }

  return created?.credentials ? (
    <UploadSetup cameraId={created.camera.id} credentials={created.credentials} />
  ) : (
    <AddCameraForm isSaved={created !== null} onCreated={handleCreated} />
  );
}
