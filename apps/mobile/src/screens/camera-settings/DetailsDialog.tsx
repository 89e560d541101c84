import { zodResolver } from '@hookform/resolvers/zod';
import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Field } from '../../components/Field.tsx';
import { LocationFields } from '../../components/LocationFields.tsx';
import { nameFieldSchema } from '../../forms/field-schemas.ts';
import { createLocationShape, formatLocationValues } from '../../forms/location-form.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useCameraUpdate } from './useCameraUpdate.ts';

export interface CameraDialogProps {
  camera: Camera;
  onClose: () => void;
}

export function DetailsDialog({ camera, onClose }: CameraDialogProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const update = useCameraUpdate();
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameFieldSchema, ...createLocationShape(units) })),
    defaultValues: { name: camera.name, ...formatLocationValues(camera, units) },
  });
  const submitForm = form.handleSubmit((body) =>
    update.mutate({ params: { id: camera.id }, body }, { onSuccess: onClose }),
  );
  return (
    <Dialog
      isVisible
      title={t('cameraSettings.camera.details')}
      onClose={onClose}
      confirm={{ label: t('common.save'), isLoading: update.isPending, onPress: submitForm }}
    >
      <FormProvider {...form}>
        <ErrorNotice error={update.error} />
        <Field name="name" label={t('cameraSettings.camera.name')} />
        <LocationFields />
      </FormProvider>
    </Dialog>
  );
}
