import { convertEnuToHorizontal } from '@nightdome/astronomy';
import type { Camera, Units } from '@nightdome/contracts';
import type { Tone } from '@nightdome/design-tokens';
import { memo } from 'react';
import type { IconName } from '../../components/Icon.tsx';
import { Row } from '../../components/Row.tsx';
import { DirectionReadout } from '../../components/sky/DirectionReadout.tsx';
import type { SkyObject } from '../../components/sky/sky-scene.ts';
import { formatDistance, formatPercent } from '../../format/quantities.ts';
import { formatDateTime } from '../../format/time.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/index.ts';
import { EVENT_ICONS, summarizeEvent } from '../events/event-appearance.ts';
import { formatMagnitude, joinDetails } from '../satellites/format-satellite.ts';

const APPEARANCES: Record<SkyObject['kind'], { icon: IconName; tone: Tone }> = {
  star: { icon: 'star-four-points-outline', tone: 'accent' },
  constellation: { icon: 'vector-polyline', tone: 'accent' },
  planet: { icon: 'orbit', tone: 'warning' },
  sun: { icon: 'white-balance-sunny', tone: 'warning' },
  moon: { icon: 'moon-waning-crescent', tone: 'neutral' },
  satellite: { icon: EVENT_ICONS.satellite, tone: 'good' },
  aircraft: { icon: EVENT_ICONS.aircraft, tone: 'violet' },
  balloon: { icon: 'balloon', tone: 'violet' },
  meteor: { icon: EVENT_ICONS.meteor, tone: 'accent' },
};

function describeObject(object: SkyObject, camera: Camera, units: Units): string {
  switch (object.kind) {
    case 'constellation':
    case 'sun':
      return t(`skyView.kinds.${object.kind}`);
    case 'moon':
      return t('skyView.moonPhase', { fraction: formatPercent(100 * object.illuminatedFraction) });
    case 'meteor':
      return joinDetails(formatDateTime(object.event.at, camera), summarizeEvent(object.event));
    case 'star':
    case 'planet':
      return joinDetails(t(`skyView.kinds.${object.kind}`), formatMagnitude(object.magnitude));
    default:
      return joinDetails(
        t(`skyView.kinds.${object.kind}`),
        object.isEclipsed ? t('satellites.eclipsed') : formatMagnitude(object.magnitude),
        object.kind !== 'satellite' &&
          t('skyView.height', { height: formatDistance(object.heightKm, units, 1) }),
      );
  }
}

interface ObjectRowProps {
  camera: Camera;
  object: SkyObject;
  onPress?: (object: SkyObject) => void;
}

export const ObjectRow = memo(function ObjectRow({ camera, object, onPress }: ObjectRowProps) {
  const units = useUnits();
  const direction = convertEnuToHorizontal(object.direction);
  return (
    <Row
      {...APPEARANCES[object.kind]}
      title={object.name}
      caption={describeObject(object, camera, units)}
      // The centre of a rising constellation can lie below the horizon.
      trailing={
        <DirectionReadout {...direction} altitudeDeg={Math.max(0, direction.altitudeDeg)} />
      }
      onPress={onPress && (() => onPress(object))}
    />
  );
});
