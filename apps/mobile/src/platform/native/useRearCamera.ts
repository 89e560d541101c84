import { useEffect, useEffectEvent } from 'react';
import {
  type CameraDevice,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import type { ScannerFailure } from '../code-scanner.ts';

/** Requests the camera permission. The main rear camera, or undefined until it may be used. */
export function useRearCamera(
  onFailure: (failure: ScannerFailure) => void,
): CameraDevice | undefined {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back', { physicalDevices: ['wide-angle-camera'] });
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!hasPermission) {
      void requestPermission().then((isGranted) => isGranted || reportFailure('denied'));
    } else if (!device) {
      reportFailure('unavailable');
    }
  }, [hasPermission, requestPermission, device]);

  return hasPermission ? device : undefined;
}
