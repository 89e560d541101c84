import { zodResolver } from '@hookform/resolvers/zod';
import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { CertificateDialog, getUntrustedFingerprint } from '../../components/CertificateDialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { LeaveGuard } from '../../components/LeaveGuard.tsx';
import { LocationFields } from '../../components/LocationFields.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import {
  createAddCameraSchema,
  INITIAL_VALUES,
  type NewExternalCamera,
} from './add-camera-form.ts';
import { SourceFields } from './SourceFields.tsx';

interface AddCameraFormProps {
  isSaved: boolean;
  onCreated: (camera: Camera, request: NewExternalCamera) => void;
}

export function AddCameraForm({ isSaved, onCreated }: AddCameraFormProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const form = useForm({
    resolver: zodResolver(createAddCameraSchema(units)),
    defaultValues: INITIAL_VALUES,
  });
  const creation = useApiMutation('createCamera', { invalidates: ['listCameras'] });
  const fingerprint = getUntrustedFingerprint(creation.error);

  function submitForm(certificateFingerprint?: string): void {
    void form.handleSubmit((request) =>
      creation.mutate(
        { body: { ...request, certificateFingerprint } },
        { onSuccess: (camera) => onCreated(camera, request) },
      ),
    )();
  }

  const footer = (
    <>
      {fingerprint === null && <ErrorNotice error={creation.error} />}
      <Button label={t('addCamera.save')} isLoading={creation.isPending} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={t('addCamera.title')} footer={footer}>
        <SourceFields onEdit={() => creation.isError && creation.reset()} />
        <Card title={t('location.title')}>
          <LocationFields />
        </Card>
        <Group>
          <Controller
            control={form.control}
            name="inNetwork"
            render={({ field }) => (
              <SwitchRow
                icon="hub-outline"
                tone="violet"
                title={t('addCamera.inNetwork')}
                caption={t('addCamera.inNetworkCaption')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </Group>
      </Screen>
      <CertificateDialog fingerprint={fingerprint} onTrust={submitForm} onClose={creation.reset} />
      <LeaveGuard isActive={form.formState.isDirty && !isSaved} />
    </FormProvider>
  );
}
