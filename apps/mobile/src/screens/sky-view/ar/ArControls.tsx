import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '../../../components/Notice.tsx';
import { MediaButton } from './MediaButton.tsx';
import type { ArMode } from './useArMode.ts';

export function ArToggle({ hasCompass, denial, openAr }: ArMode): ReactNode {
  const { t } = useTranslation();
  if (!hasCompass) return null;
  return (
    <MediaButton
      icon="camera-outline"
      label={t('skyView.ar.toggle')}
      isDisabled={denial !== null}
      onPress={openAr}
    />
  );
}

export function ArDenialNotice({ denial, openAr, closeAr }: ArMode): ReactNode {
  const { t } = useTranslation();
  if (denial === null) return null;
  const openSettings = (): void => {
    closeAr();
    void Linking.openSettings();
  };
  return (
    <Notice
      tone="warning"
      icon={denial === 'cameraDenied' ? 'camera-off-outline' : 'compass-off-outline'}
      title={t(`skyView.ar.${denial}Title`)}
      message={t(`skyView.ar.${denial}Message`)}
      action={
        Platform.OS === 'web'
          ? { label: t('common.retry'), onPress: openAr }
          : { label: t('pairing.scan.openSettings'), onPress: openSettings }
      }
    />
  );
}
