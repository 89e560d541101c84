import { type PairingLabel, parseLabelPayload } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Text } from '../../components/Text.tsx';
import type { ScannerFailure } from '../../platform/code-scanner.ts';
import { LabelForm } from './LabelForm.tsx';
import { Viewfinder } from './Viewfinder.tsx';

export interface LabelStepProps {
  /** Set when only the label of one known camera is accepted. */
  expectedDeviceId: string | null;
  onLabel: (label: PairingLabel) => void;
}

function ScannerFailureNotice({ failure }: { failure: ScannerFailure }): ReactNode {
  const { t } = useTranslation();
  const canOpenSettings = failure === 'denied' && Platform.OS !== 'web';
  const action = {
    label: t('pairing.scan.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title={t(`pairing.scan.${failure}`)}
      message={t('pairing.scan.fallback')}
      action={canOpenSettings ? action : undefined}
    />
  );
}

export function LabelStep({ expectedDeviceId, onLabel }: LabelStepProps): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'scan' | 'manual' | ScannerFailure>('scan');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isScanning = mode === 'scan';

  function handleLabel(label: PairingLabel | null): void {
    if (!label) setErrorMessage(t('pairing.scan.foreignCode'));
    else if (expectedDeviceId === null || label.deviceId === expectedDeviceId) onLabel(label);
    else setErrorMessage(t('pairing.scan.otherCamera', { deviceId: expectedDeviceId }));
  }

  function toggleMode(): void {
    setErrorMessage(null);
    setMode(isScanning ? 'manual' : 'scan');
  }

  return (
    <>
      {!isScanning && mode !== 'manual' && <ScannerFailureNotice failure={mode} />}
      {isScanning ? (
        <Viewfinder onCode={(text) => handleLabel(parseLabelPayload(text))} onFailure={setMode} />
      ) : (
        <LabelForm initialDeviceId={expectedDeviceId ?? ''} onLabel={handleLabel} />
      )}
      {errorMessage !== null && <Notice tone="danger" title={errorMessage} />}
      {isScanning && <Text isCentered>{t('pairing.scan.instruction')}</Text>}
      <Button
        variant="secondary"
        icon={isScanning ? 'keyboard-outline' : 'qrcode-scan'}
        label={t(isScanning ? 'pairing.scan.typeInstead' : 'pairing.scan.scanInstead')}
        onPress={toggleMode}
      />
      <Notice title={t('pairing.scan.helpTitle')} message={t('pairing.scan.help')} />
    </>
  );
}
