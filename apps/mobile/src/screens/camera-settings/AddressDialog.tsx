import { zodResolver } from '@hookform/resolvers/zod';
import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Field } from '../../components/Field.tsx';
import { Notice } from '../../components/Notice.tsx';
import { URL_INPUT_PROPS } from '../../components/TextField.tsx';
import { urlFieldSchema } from '../../forms/field-schemas.ts';
import { RequestError } from '../../services/request-error.ts';
import type { CameraDialogProps } from './DetailsDialog.tsx';
import { useCameraUpdate } from './useCameraUpdate.ts';

const addressFormSchema = z.object({ address: urlFieldSchema });

export function getAddressField({ kind }: Camera): 'baseUrl' | 'imageUrl' {
  return kind === 'typeA' ? 'baseUrl' : 'imageUrl';
}

export function AddressDialog({ camera, onClose }: CameraDialogProps): ReactNode {
  const { t } = useTranslation();
  const field = getAddressField(camera);
  const { mutate, error, variables, isPending } = useCameraUpdate();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: camera[field] ?? '' },
  });
  // A fingerprint is offered only for the address that presented it.
  const isSameAddress = useWatch({ control, name: 'address' }).trim() === variables?.body?.[field];
  const certificateFingerprint =
    isSameAddress && error instanceof RequestError
      ? error.details?.fingerprint?.toString()
      : undefined;
  const submitForm = handleSubmit(({ address }) =>
    mutate(
      { params: { id: camera.id }, body: { [field]: address, certificateFingerprint } },
      { onSuccess: onClose },
    ),
  );

  const title = t(`cameraSettings.camera.${field}`);
  const confirmLabel = t(certificateFingerprint ? 'cameraSettings.camera.trust' : 'common.save');
  return (
    <Dialog
      isVisible
      title={title}
      onClose={onClose}
      confirm={{ label: confirmLabel, isLoading: isPending, onPress: submitForm }}
    >
      <Field
        control={control}
        name="address"
        label={t('cameraSettings.camera.address')}
        hint={t('cameraSettings.camera.addressHint')}
        onSubmitEditing={submitForm}
        {...URL_INPUT_PROPS}
      />
      <ErrorNotice error={error} />
      {certificateFingerprint !== undefined && (
        <Notice
          tone="warning"
          icon="certificate-outline"
          title={t('cameraSettings.camera.certificate')}
          message={certificateFingerprint}
        />
      )}
    </Dialog>
  );
}
