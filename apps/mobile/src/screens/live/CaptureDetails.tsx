import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraStatusPill } from '../../components/CameraStatusPill.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Stack } from '../../components/Stack.tsx';
import {
  formatAge,
  formatExposure,
  formatTimeWithSeconds,
  formatUtcOffset,
} from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import type { FrameCamera, FrameImage } from './frame-types.ts';

interface CaptureDetailsProps {
  camera: FrameCamera;
  image: FrameImage;
  /** False while `camera.status` comes from the offline cache. */
  isStatusKnown: boolean;
}

export function CaptureDetails({ camera, image, isStatusKnown }: CaptureDetailsProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { takenAt, exposureMs, gain } = image;
  const figures = [
    {
      label: t('live.captured'),
      value: formatTimeWithSeconds(takenAt, camera),
      caption: `${formatAge(takenAt, nowMs)} · ${formatUtcOffset(takenAt, camera)}`,
    },
    {
      label: t('live.exposure'),
      value: exposureMs === null ? t('live.notReported') : formatExposure(exposureMs),
      caption: gain === null ? undefined : t('live.gain', { gain: Number(gain.toFixed(1)) }),
    },
  ];
  return (
    <Stack direction="row" gap="none" align="flex-start" style={{ padding: spacing.lg }}>
      <Stack isFlexible>
        <Figures items={figures} />
      </Stack>
      {isStatusKnown && <CameraStatusPill camera={camera} />}
    </Stack>
  );
}
