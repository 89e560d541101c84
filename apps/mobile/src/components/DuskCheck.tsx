import { parseCoordinate, type CoordinateAxis } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../format/quantities.ts';
import { formatTime } from '../format/time.ts';
import type { LocationValues } from '../forms/location-form.ts';
import { useApiQuery } from '../hooks/useApiQuery.ts';
import { useDebouncedValue } from '../hooks/useDebouncedValue.ts';
import { Notice } from './Notice.tsx';

const DEBOUNCE_DELAY_MS = 300;

function useCoordinateDeg(axis: CoordinateAxis): number | null {
  const text = useWatch<LocationValues, CoordinateAxis>({ name: axis });
  const result = parseCoordinate(useDebouncedValue(text, DEBOUNCE_DELAY_MS), axis);
  return result.isValid ? result.degrees : null;
}

function DuskNotice(position: { lat: number; lon: number }): ReactNode {
  const { t } = useTranslation();
  const { data: preview } = useApiQuery(
    'previewSite',
    { body: position },
    { isPersisted: false, keepsPreviousData: true },
  );
  if (!preview) return null;
  const polarTitle = t(
    preview.twilightKind === 'alwaysAbove' ? 'location.noDarkness' : 'location.noDusk',
  );
  const advice = t('location.duskCheck', { timeZone: preview.timeZone.replaceAll('_', ' ') });
  return (
    <Notice
      tone="violet"
      icon="weather-sunset-down"
      title={
        preview.duskAt
          ? t('location.dusk', { time: formatTime(preview.duskAt, preview) })
          : polarTitle
      }
      message={`${formatCoordinates(position)}. ${advice}`}
    />
  );
}

/** Shows tonight's dusk at the typed coordinates, which exposes a wrong sign or swapped axes. */
export function DuskCheck(): ReactNode {
  const lat = useCoordinateDeg('lat');
  const lon = useCoordinateDeg('lon');
  return lat === null || lon === null ? null : <DuskNotice lat={lat} lon={lon} />;
}
