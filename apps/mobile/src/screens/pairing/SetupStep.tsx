import type { PairingLabel } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Field } from '../../components/Field.tsx';
import { LeaveGuard } from '../../components/LeaveGuard.tsx';
import { LocationFields } from '../../components/LocationFields.tsx';
import { Screen } from '../../components/Screen.tsx';
import { selectCamera } from '../../stores/session-store.ts';
import { FailureNotice } from './FailureNotice.tsx';
import { ProgressView } from './ProgressView.tsx';
import { usePairing } from './usePairing.ts';
import type { SetupForm } from './useSetupForm.ts';
import { WifiFields } from './WifiFields.tsx';

export interface SetupStepProps {
  title: string;
  label: PairingLabel;
  form: SetupForm;
  isNewCamera: boolean;
  onChangeLabel: () => void;
}

/** Asks for the Wi-Fi details, hands them to the camera, and opens Live once it is online. */
export function SetupStep({
  title,
  label,
  form,
  isNewCamera,
  onChangeLabel,
}: SetupStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState(form);
  const pairing = usePairing(label);
  const { progress, result } = pairing;
  const submitForm = form.handleSubmit(pairing.startPairing);
  const onlineCameraId = result?.kind === 'online' ? result.cameraId : null;

  // An effect, because `LeaveGuard` must be inactive before the screen is removed.
  useEffect(() => {
    if (onlineCameraId === null) return;
    selectCamera(onlineCameraId);
    navigation.navigate('Tabs', { screen: 'Live' }, { pop: true });
  }, [navigation, onlineCameraId]);

  return (
    <FormProvider {...form}>
      <LeaveGuard
        isActive={isDirty && onlineCameraId === null}
        texts={t('pairing.leave', { returnObjects: true })}
      />
      {progress ? (
        <Screen
          key="progress"
          title={title}
          subtitle={t('pairing.stepCount', { step: 3 })}
          footer={
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={pairing.cancelOperation}
            />
          }
        >
          <ProgressView label={label} progress={progress} />
        </Screen>
      ) : (
        <Screen
          key="form"
          title={title}
          subtitle={t('pairing.stepCount', { step: 2 })}
          footer={<Button label={t('pairing.details.submit')} onPress={submitForm} />}
        >
          <FailureNotice {...pairing} />
          <WifiFields
            suggestedSsids={result?.kind === 'diagnosed' ? result.status.visibleSsids : []}
            onSubmit={submitForm}
          />
          {isNewCamera && (
            <Card title={t('pairing.details.camera', { deviceId: label.deviceId })}>
              <Field
                name="name"
                label={t('pairing.details.name')}
                placeholder={t('pairing.details.namePlaceholder')}
              />
              <LocationFields />
            </Card>
          )}
          <Button variant="quiet" label={t('pairing.details.otherLabel')} onPress={onChangeLabel} />
        </Screen>
      )}
    </FormProvider>
  );
}
