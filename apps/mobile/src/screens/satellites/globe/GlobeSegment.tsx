import { convertEcefToGeodetic, interpolatePath } from '@nightdome/astronomy';
import { SECOND_MS } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Stack } from '../../../components/Stack.tsx';
import { Text } from '../../../components/Text.tsx';
import { useIsDesktop } from '../../../hooks/useIsDesktop.ts';
import { useNowMs } from '../../../hooks/useNowMs.ts';
import { createStyles } from '../../../theme/create-styles.ts';
import type { SegmentProps } from '../segment-props.ts';
import { Globe, type GlobeHandle } from './Globe.tsx';
import { TrackDetails } from './TrackDetails.tsx';

export function GlobeSegment({ camera, overview }: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNowMs(SECOND_MS);
  const isDesktop = useIsDesktop();
  const globeRef = useRef<GlobeHandle>(null);
  const [selectedId, setSelectedId] = useState(overview.groundTracks.at(0)?.noradId);
  const satellites = overview.groundTracks.flatMap(({ satName, noradId, points }) => {
    const point = interpolatePath(points, nowMs - Date.parse(overview.at));
    return point ? [{ satName, noradId, point }] : [];
  });
  const selected = satellites.find(({ noradId }) => noradId === selectedId) ?? satellites.at(0);

  return (
    <>
      <Card style={styles.panel}>
        <Globe
          ref={globeRef}
          camera={camera}
          overview={overview}
          nowMs={nowMs}
          selectedId={selected?.noradId}
        />
        <Stack direction="row" justify="space-between" align="flex-end" style={styles.controls}>
          <Text variant="caption" color="onMedia">
            {t('satellites.globe.hint')}
          </Text>
          <IconButton
            icon="crosshairs-gps"
            label={t('satellites.globe.centerOnCamera')}
            isOnMedia
            onPress={() => globeRef.current?.animateTo(camera)}
          />
        </Stack>
      </Card>
      {selected ? (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            role="radiogroup"
            aria-label={t('satellites.globe.satelliteChoice')}
            contentContainerStyle={[styles.choices, isDesktop && styles.wrappedChoices]}
          >
            {satellites.map(({ satName, noradId, point }) => (
              <Chip
                key={noradId}
                role="radio"
                label={satName}
                isSelected={noradId === selected.noradId}
                onPress={() => {
                  setSelectedId(noradId);
                  globeRef.current?.animateTo(convertEcefToGeodetic(point.positionEcefKm));
                }}
              />
            ))}
          </ScrollView>
          <TrackDetails satName={selected.satName} point={selected.point} site={camera} />
        </>
      ) : (
        <Notice
          title={t('satellites.overhead.outdatedTitle')}
          message={t('satellites.overhead.outdatedMessage')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    padding: 0,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.sky.background,
  },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
  choices: { gap: spacing.sm },
  wrappedChoices: { flexShrink: 1, flexWrap: 'wrap' },
}));
