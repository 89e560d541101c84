import type { CameraPreview } from '@nightdome/mobile/platform/camera-preview.ts';

export const browserCameraPreview: CameraPreview = () => null;
