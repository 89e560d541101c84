import { zodResolver } from '@hookform/resolvers/zod';
import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CertificateDialog, getUntrustedFingerprint } from '../../components/CertificateDialog.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Field } from '../../components/Field.tsx';
import { URL_INPUT_PROPS } from '../../components/TextField.tsx';
import { urlFieldSchema } from '../../forms/field-schemas.ts';
import type { CameraDialogProps } from './DetailsDialog.tsx';
import { useCameraUpdate } from './useCameraUpdate.ts';

const addressFormSchema = z.object({ address: urlFieldSchema });

export function getAddressField({ kind }: Camera): 'baseUrl' | 'imageUrl' {
  return kind === 'typeA' ? 'baseUrl' : 'imageUrl';
}

export function AddressDialog({ camera, onClose }: CameraDialogProps): ReactNode {
  const { t } = useTranslation();
  const field = getAddressField(camera);
  const { mutate, reset, error, isPending } = useCameraUpdate();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: camera[field] ?? '' },
  });
  const fingerprint = getUntrustedFingerprint(error);

  function submitForm(certificateFingerprint?: string): void {
    void handleSubmit(({ address }) =>
      mutate(
        { params: { id: camera.id }, body: { [field]: address, certificateFingerprint } },
        { onSuccess: onClose },
      ),
    )();
  }

  if (fingerprint !== null)
    return <CertificateDialog fingerprint={fingerprint} onTrust={submitForm} onClose={reset} />;
  return (
    <Dialog
      isVisible
      title={t(`cameraSettings.camera.${field}`)}
      onClose={onClose}
      confirm={{ label: t('common.save'), isLoading: isPending, onPress: submitForm }}
    >
      <Field
        control={control}
        name="address"
        label={t('cameraSettings.camera.address')}
        hint={t('cameraSettings.camera.addressHint')}
        onSubmitEditing={() => submitForm()}
        {...URL_INPUT_PROPS}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
