import type { EventMark, EventType, NightTimeline } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../theme/useTheme.ts';
import { EVENT_TONES } from '../events/event-appearance.ts';
import { getAxisFraction } from './time-axis.ts';

const MARKER_SIZE = 8;
/** The shapes tell the types apart in red light. Any other type is a square. */
const MARKER_SHAPES: Partial<Record<EventType, ViewStyle>> = {
  meteor: { borderRadius: radii.pill },
  lightning: { transform: [{ rotate: '20deg' }, { scaleX: 0.35 }, { scaleY: 1.25 }] },
};

interface EventMarkersProps {
  timeline: NightTimeline;
  eventMarks: EventMark[];
}

function Marker({ type, style }: { type: EventType; style?: StyleProp<ViewStyle> }): ReactNode {
  const backgroundColor = useTheme().colors.tones[EVENT_TONES[type]].foreground;
  return <View style={[styles.marker, MARKER_SHAPES[type], { backgroundColor }, style]} />;
}

/** The night's events at their positions on the time axis, below a legend. */
export const EventMarkers = memo(function EventMarkers({
  timeline,
  eventMarks,
}: EventMarkersProps) {
  const { t } = useTranslation();
  const types = [...new Set(eventMarks.map(({ type }) => type))];
  return (
    <Stack gap="sm">
      <Stack direction="row" justify="center" isWrapping>
        {types.map((type) => (
          <Stack key={type} direction="row" gap="xs">
            <Marker type={type} />
            <Text variant="caption">{t(`events.filters.${type}`)}</Text>
          </Stack>
        ))}
      </Stack>
      <View style={styles.axis}>
        {eventMarks.map(({ id, type, frameTakenAt }) => {
          const fraction = getAxisFraction(timeline, Date.parse(frameTakenAt));
          return (
            <Marker key={id} type={type} style={[styles.onAxis, { left: `${100 * fraction}%` }]} />
          );
        })}
      </View>
    </Stack>
  );
});

const styles = StyleSheet.create({
  axis: { height: MARKER_SIZE + spacing.xs },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  onAxis: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
});
