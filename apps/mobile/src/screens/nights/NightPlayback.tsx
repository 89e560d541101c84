import type { LocalTimeRules, NightDetail, NightTimeline } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { bisectCenter } from 'd3-array';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Text } from '../../components/Text.tsx';
import { formatTimeWithSeconds } from '../../format/time.ts';
import { FrameViewer } from './FrameViewer.tsx';
import { ImageStrip } from './ImageStrip.tsx';
import { KeogramAxis } from './KeogramAxis.tsx';
import {
  findFrameIndex,
  getFrameTimeMs,
  getTimeAtVideoPosition,
  getVideoPositionS,
} from './time-axis.ts';
import { TimelapsePlayer, type TimelapsePlayerHandle } from './TimelapsePlayer.tsx';

interface NightPlaybackProps {
  night: NightDetail;
  timeline: NightTimeline;
  rules: LocalTimeRules;
}

/** The timelapse, keogram, image strip and events, which all show one selected moment. */
export function NightPlayback({ night, timeline, rules }: NightPlaybackProps): ReactNode {
  const { t } = useTranslation();
  const playerRef = useRef<TimelapsePlayerHandle>(null);
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);
  const [viewerTimeMs, setViewerTimeMs] = useState<number | null>(null);
  const { strip, eventMarks } = night;
  const timeMs = selectedTimeMs ?? Date.parse(timeline.startAt);
  const time = formatTimeWithSeconds(timeMs, rules);
  const stripIndex = bisectCenter(
    strip.map(({ takenAt }) => Date.parse(takenAt)),
    timeMs,
  );

  const seekToTime = useCallback(
    (targetMs: number) => {
      setSelectedTimeMs(getFrameTimeMs(timeline, findFrameIndex(timeline, targetMs)));
      playerRef.current?.seekTo(getVideoPositionS(timeline, targetMs));
    },
    [timeline],
  );
  const seekToNextEvent = (): void => {
    const timesMs = eventMarks.map(({ frameTakenAt }) => Date.parse(frameTakenAt));
    seekToTime(timesMs.find((eventMs) => eventMs > timeMs) ?? timesMs[0]);
  };
  const openViewer = (): void => {
    seekToTime(timeMs);
    setViewerTimeMs(timeMs);
  };
  const closeViewer = (lastTimeMs: number): void => {
    seekToTime(lastTimeMs);
    setViewerTimeMs(null);
  };

  return (
    <Card accessibilityLabel={t('nights.timelapse')} style={styles.card}>
      <TimelapsePlayer
        ref={playerRef}
        url={night.timelapseUrl}
        posterUrl={selectedTimeMs === null ? night.startrailsThumbUrl : strip[stripIndex].thumbUrl}
        aspectRatio={night.aspectRatio}
        onProgress={(positionS) => setSelectedTimeMs(getTimeAtVideoPosition(timeline, positionS))}
      >
        <Text variant="cardTitle" color="onMedia" numberOfLines={1} style={styles.time}>
          {time}
        </Text>
        {eventMarks.length > 0 && (
          <IconButton
            icon="skip-next-outline"
            label={t('nights.nextEvent')}
            isOnMedia
            onPress={seekToNextEvent}
          />
        )}
        {!night.isPurged && (
          <IconButton
            icon="image-search-outline"
            label={t('nights.frame.open', { time })}
            isOnMedia
            onPress={openViewer}
          />
        )}
      </TimelapsePlayer>
      <KeogramAxis
        keogramUrl={night.keogramThumbUrl}
        timeline={timeline}
        eventMarks={eventMarks}
        rules={rules}
        timeMs={timeMs}
        onSeek={seekToTime}
      />
      <ImageStrip images={strip} selectedIndex={stripIndex} rules={rules} onSeek={seekToTime} />
      {viewerTimeMs !== null && (
        <FrameViewer
          cameraId={night.cameraId}
          timeline={timeline}
          rules={rules}
          initialTimeMs={viewerTimeMs}
          onClose={closeViewer}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.sm },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
