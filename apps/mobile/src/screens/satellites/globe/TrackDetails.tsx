import {
  convertEcefToGeodetic,
  convertEnuToHorizontal,
  getEnuOffsetKm,
} from '@nightdome/astronomy';
import type { PathPoint, Site } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.tsx';
import { Figures } from '../../../components/Figures.tsx';
import {
  formatCompassPoint,
  formatCoordinates,
  formatDegrees,
  formatDistance,
} from '../../../format/quantities.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { joinDetails } from '../format-satellite.ts';

interface TrackDetailsProps {
  satName: string;
  point: PathPoint;
  site: Site;
}

export function TrackDetails({ satName, point, site }: TrackDetailsProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const position = convertEcefToGeodetic(point.positionEcefKm);
  const { azimuthDeg, altitudeDeg } = convertEnuToHorizontal(
    getEnuOffsetKm(site, point.positionEcefKm),
  );
  const direction =
    altitudeDeg < 0
      ? t('satellites.globe.belowHorizon')
      : joinDetails(
          t('satellites.overhead.elevation', { angle: formatDegrees(altitudeDeg) }),
          formatCompassPoint(azimuthDeg),
        );
  return (
    <Card title={satName}>
      <Figures
        items={[
          { label: t('satellites.globe.position'), value: formatCoordinates(position, 0) },
          { label: t('satellites.globe.height'), value: formatDistance(position.heightKm, units) },
          { label: t('satellites.globe.fromCamera'), value: direction },
          {
            label: t('satellites.globe.light'),
            value: t(point.isEclipsed ? 'satellites.eclipsed' : 'satellites.sunlit'),
          },
        ]}
      />
    </Card>
  );
}
