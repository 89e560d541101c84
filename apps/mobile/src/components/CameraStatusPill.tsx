import type { Camera, CameraStatus } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { t } from '../i18n/index.ts';
import { Pill, type PillProps } from './Pill.tsx';

type StatusSource = Pick<Camera, 'status'> & Partial<Pick<Camera, 'kind'>>;

/** Each status has its own shape, because red-light mode has only one hue. */
const STATUS_STYLES: Record<CameraStatus, Omit<PillProps, 'label'>> = {
  online: { tone: 'good', icon: 'circle' },
  stale: { tone: 'warning', icon: 'circle-half-full' },
  offline: { tone: 'danger', icon: 'circle-outline' },
  pairing: { tone: 'accent', icon: 'dots-horizontal' },
};

/** A third-party camera is never paired; before its first upload it is "waiting". */
export function formatCameraStatus({ status, kind }: StatusSource): string {
  return t(`cameras.status.${status === 'pairing' && kind !== 'own' ? 'waiting' : status}`);
}

export function CameraStatusPill({ camera }: { camera: StatusSource }): ReactNode {
  return <Pill label={formatCameraStatus(camera)} {...STATUS_STYLES[camera.status]} />;
}
