import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ELEVATION_UNITS } from '../format/quantities.ts';
import { formatLocationValues, type LocationValues } from '../forms/location-form.ts';
import { useUnits } from '../hooks/useUnits.ts';
import type { LocationResult } from '../platform/location-provider.ts';
import { usePlatform } from '../platform/usePlatform.ts';
import { Button } from './Button.tsx';
import { DuskCheck } from './DuskCheck.tsx';
import { Field } from './Field.tsx';
import { Notice } from './Notice.tsx';
import { Stack } from './Stack.tsx';
import { SIGNED_NUMBER_INPUT_PROPS } from './TextField.tsx';

/** Edits the `LocationValues` of the surrounding `FormProvider`; see `createLocationShape`. */
export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { locationProvider } = usePlatform();
  const { control, setValue } = useFormContext<LocationValues>();

  function applyLocation(result: LocationResult): void {
    if (result.status !== 'granted') return;
    const values = formatLocationValues({ ...result, elevationM: result.elevationM ?? 0 }, units);
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('lat', values.lat, options);
    setValue('lon', values.lon, options);
    if (result.elevationM !== null) setValue('elevationM', values.elevationM, options);
  }

  const lookup = useMutation({
    mutationFn: () => locationProvider.getCurrentLocation(),
    onSuccess: applyLocation,
  });

  return (
    <Stack>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('location.useMine')}
        isLoading={lookup.isPending}
        onPress={lookup.mutate}
      />
      {lookup.data && lookup.data.status !== 'granted' && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t(`location.${lookup.data.status}`)}
        />
      )}
      <Stack direction="row" align="flex-start">
        {(['lat', 'lon'] as const).map((axis) => (
          <Stack key={axis} isFlexible>
            <Field
              control={control}
              name={axis}
              label={t(`location.${axis}`)}
              placeholder={t('location.placeholder', { example: t(`location.examples.${axis}`) })}
              {...SIGNED_NUMBER_INPUT_PROPS}
            />
          </Stack>
        ))}
      </Stack>
      <Field
        control={control}
        name="elevationM"
        label={t('location.elevation')}
        hint={t('location.elevationHint')}
        suffix={ELEVATION_UNITS[units].symbol}
        {...SIGNED_NUMBER_INPUT_PROPS}
      />
      <DuskCheck />
    </Stack>
  );
}
