import type { ComponentType } from 'react';

export type CameraPreview = ComponentType;
