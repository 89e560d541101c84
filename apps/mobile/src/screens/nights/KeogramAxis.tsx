import {
  KEOGRAM_THUMBNAIL_SIZE,
  type EventMark,
  type LocalTimeRules,
  type NightTimeline,
} from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Text } from '../../components/Text.tsx';
import { formatTime, formatTimeWithSeconds } from '../../format/time.ts';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { SeekSurface } from '../../components/SeekSurface.tsx';
import { EventMarkers } from './EventMarkers.tsx';
import {
  findFrameIndex,
  getAxisFraction,
  getAxisTimeMs,
  getFrameTimeMs,
  getTickTimesMs,
} from './time-axis.ts';

/** At a font scale of 1. */
const LABEL_WIDTH = 52;
const LABEL_HEIGHT = 18;

interface KeogramAxisProps {
  keogramUrl: string | null;
  timeline: NightTimeline;
  eventMarks: EventMark[];
  rules: LocalTimeRules;
  timeMs: number;
  onSeek: (timeMs: number) => void;
}

const TimeLabels = memo(function TimeLabels({
  timeline,
  rules,
}: Pick<KeogramAxisProps, 'timeline' | 'rules'>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [{ width }, handleLayout] = useElementSize();
  const labelWidth = LABEL_WIDTH * fontScale;
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={{ height: spacing.xs + LABEL_HEIGHT * fontScale }}
    >
      {getTickTimesMs(timeline, rules, width / labelWidth).map((timeMs) => {
        const left = getAxisFraction(timeline, timeMs) * width - labelWidth / 2;
        if (left < -spacing.md || left + labelWidth > width + spacing.md) return null;
        return (
          <View key={timeMs} style={[styles.label, { left, width: labelWidth }]}>
            <View style={styles.tick} />
            <Text variant="caption">{formatTime(timeMs, rules)}</Text>
          </View>
        );
      })}
    </View>
  );
});

/** The keogram as the night's time slider, with its events above it. */
export function KeogramAxis({
  keogramUrl,
  timeline,
  eventMarks,
  rules,
  timeMs,
  onSeek,
}: KeogramAxisProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fraction = getAxisFraction(timeline, timeMs);
  return (
    <View>
      {eventMarks.length > 0 && <EventMarkers timeline={timeline} eventMarks={eventMarks} />}
      <SeekSurface
        label={t('nights.timeAxis')}
        fraction={fraction}
        valueText={formatTimeWithSeconds(timeMs, rules)}
        onSeek={(fraction) => onSeek(getAxisTimeMs(timeline, fraction))}
        onStep={(direction) =>
          onSeek(getFrameTimeMs(timeline, findFrameIndex(timeline, timeMs) + direction))
        }
      >
        <CachedImage url={keogramUrl} label={null} style={styles.keogram} />
        <View style={[styles.cursor, { left: `${100 * fraction}%` }]} />
      </SeekSurface>
      <TimeLabels timeline={timeline} rules={rules} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keogram: {
    aspectRatio: KEOGRAM_THUMBNAIL_SIZE.width / KEOGRAM_THUMBNAIL_SIZE.height,
    borderRadius: spacing.sm,
    pointerEvents: 'none',
  },
  cursor: {
    position: 'absolute',
    top: -spacing.xxs,
    bottom: -spacing.xxs,
    width: spacing.xs,
    marginLeft: -spacing.xs / 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.media.background,
    backgroundColor: colors.media.text,
  },
  label: { position: 'absolute', alignItems: 'center' },
  tick: { width: 1, height: spacing.xs, backgroundColor: colors.chart.axis },
}));
