import { zodResolver } from '@hookform/resolvers/zod';
import type { Camera, Site } from '@nightdome/contracts';
import { memo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../../components/Dialog.tsx';
import { LocationFields } from '../../../components/LocationFields.tsx';
import { Row } from '../../../components/Row.tsx';
import { createLocationShape, formatLocationValues } from '../../../forms/location-form.ts';
import { useUnits } from '../../../hooks/useUnits.ts';

interface PositionRowProps {
  camera: Camera;
  isLocating: boolean;
  onSite: (site: Site) => void;
}

/** Says that the camera's position substitutes for the device's, and lets the user enter one. */
export const PositionRow = memo(function PositionRow({
  camera,
  isLocating,
  onSite,
}: PositionRowProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.object(createLocationShape(units))),
    defaultValues: formatLocationValues(camera, units),
  });
  return (
    <>
      <Row
        icon="map-marker-outline"
        tone="neutral"
        title={t('skyView.ar.cameraPosition', { name: camera.name })}
        caption={t(isLocating ? 'skyView.ar.locating' : 'skyView.ar.enterPosition')}
        onPress={isLocating ? undefined : () => setIsEditing(true)}
      />
      <Dialog
        isVisible={isEditing}
        title={t('skyView.ar.positionTitle')}
        onClose={() => setIsEditing(false)}
        confirm={{ label: t('common.done'), onPress: form.handleSubmit((site) => onSite(site)) }}
      >
        <FormProvider {...form}>
          <LocationFields />
        </FormProvider>
      </Dialog>
    </>
  );
});
