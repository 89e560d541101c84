import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row.tsx';
import { DirectionReadout } from '../../components/sky/DirectionReadout.tsx';
import { formatDistance } from '../../format/quantities.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatMagnitude, joinDetails } from './format-satellite.ts';
import type { OverheadPosition } from './overhead-positions.ts';

export function OverheadRow({ position }: { position: OverheadPosition }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Row
      title={position.satName}
      caption={joinDetails(
        t(position.isRising ? 'satellites.overhead.rising' : 'satellites.overhead.setting'),
        formatMagnitude(position.mag),
        formatDistance(position.rangeKm, units),
      )}
      trailing={<DirectionReadout {...position} />}
    />
  );
}
