import {
  formatTimestamp,
  MAX_PAGE_SIZE,
  type LocalTimeRules,
  type NightTimeline,
} from '@nightdome/contracts';
import { bisectCenter } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Dialog } from '../../components/Dialog.tsx';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { translateError } from '../../services/request-error.ts';
import { MediaViewer } from '../gallery/MediaViewer.tsx';
import { createImageItem } from '../gallery/viewer-items.ts';
import { findFrameIndex, getFrameTimeMs } from './time-axis.ts';

const NEIGHBOR_COUNT = 60;

interface FrameViewerProps {
  cameraId: string;
  timeline: NightTimeline;
  rules: LocalTimeRules;
  initialTimeMs: number;
  /** Receives the time of the frame that was shown last. */
  onClose: (timeMs: number) => void;
}

/** The full-size frames around `initialTimeMs`. */
export function FrameViewer({
  cameraId,
  timeline,
  rules,
  initialTimeMs,
  onClose,
}: FrameViewerProps): ReactNode {
  const { t } = useTranslation();
  const [timeMs, setTimeMs] = useState(initialTimeMs);
  const [from, to] = [-NEIGHBOR_COUNT, NEIGHBOR_COUNT].map((distance) =>
    formatTimestamp(getFrameTimeMs(timeline, findFrameIndex(timeline, initialTimeMs) + distance)),
  );
  const { data, error, isPending } = useApiQuery(
    'listImages',
    { params: { id: cameraId }, query: { from, to, limit: MAX_PAGE_SIZE } },
    { isPersisted: false },
  );
  const images = [...(data?.items ?? [])].reverse();
  const timesMs = images.map(({ takenAt }) => Date.parse(takenAt));
  const closeViewer = (): void => onClose(timeMs);

  if (isPending) return <ActivityIndicator aria-label={t('common.loading')} />;
  if (images.length === 0) {
    const message = error ? translateError(error) : t('nights.frame.purged');
    return (
      <Dialog
        isVisible
        icon="image-off-outline"
        title={t('common.imageMissing')}
        message={message}
        closeLabel={t('common.close')}
        onClose={closeViewer}
      />
    );
  }
  return (
    <MediaViewer
      itemCount={images.length}
      getItem={(index) => createImageItem(images[index], rules)}
      index={bisectCenter(timesMs, timeMs)}
      onIndexChange={(index) => setTimeMs(timesMs[index])}
      onClose={closeViewer}
    />
  );
}
