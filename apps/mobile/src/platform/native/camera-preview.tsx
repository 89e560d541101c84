import type { CameraPreview } from '../camera-preview.ts';

export const nativeCameraPreview: CameraPreview = () => null;
