import { CIVIL_TWILIGHT_ALTITUDE_DEG, getSunAltitudeDeg } from '@nightdome/astronomy';
import { OVERFLIGHT_FORECAST_MS, OVERFLIGHT_HISTORY_MS, SECOND_MS } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Group } from '../../components/Group.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { listOverheadPositions, type OverheadPosition } from './overhead-positions.ts';
import { OverheadChart } from './OverheadChart.tsx';
import { OverheadRow } from './OverheadRow.tsx';
import type { SegmentProps } from './segment-props.ts';

function OverheadGroup({
  title,
  positions,
}: {
  title: string;
  positions: OverheadPosition[];
}): ReactNode {
  if (positions.length === 0) return null;
  return (
    <Group title={title}>
      {positions.map((position) => (
        <OverheadRow key={position.noradId} position={position} />
      ))}
    </Group>
  );
}

export function OverheadSegment({
  camera,
  overview,
  onShowPasses,
}: SegmentProps & { onShowPasses: () => void }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs(SECOND_MS);
  const positions = listOverheadPositions(overview, camera, nowMs);

  if (positions.length === 0) {
    const ageMs = nowMs - Date.parse(overview.at);
    const cause =
      ageMs > OVERFLIGHT_FORECAST_MS || ageMs < -OVERFLIGHT_HISTORY_MS ? 'outdated' : 'empty';
    return (
      <EmptyState
        icon="satellite-variant"
        title={t(`satellites.overhead.${cause}Title`)}
        message={t(`satellites.overhead.${cause}Message`)}
      >
        <Button
          label={t('satellites.overhead.showPasses')}
          variant="secondary"
          onPress={onShowPasses}
        />
      </EmptyState>
    );
  }

  const isDaylight = getSunAltitudeDeg(camera, nowMs) > CIVIL_TWILIGHT_ALTITUDE_DEG;
  return (
    <>
      <Card>
        <OverheadChart camera={camera} overview={overview} nowMs={nowMs} />
        <Text variant="caption" isCentered>
          {isDaylight
            ? t('satellites.overhead.daylight')
            : t('satellites.overhead.aboveHorizon', {
                shownCount: positions.length,
                totalCount: formatNumber(overview.aboveHorizonCount),
              })}
        </Text>
      </Card>
      <OverheadGroup
        title={t('satellites.sunlit')}
        positions={positions.filter(({ isEclipsed }) => !isEclipsed)}
      />
      <OverheadGroup
        title={t('satellites.eclipsed')}
        positions={positions.filter(({ isEclipsed }) => isEclipsed)}
      />
    </>
  );
}
