import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

export function NoCameraState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="camera-iris"
      title={t('cameras.emptyTitle')}
      message={t('cameras.emptyMessage')}
    >
      <Button
        icon="qrcode-scan"
        label={t('cameras.pair')}
        onPress={() => navigation.navigate('PairCamera')}
      />
      <Button
        variant="secondary"
        icon="link-variant"
        label={t('cameras.addExisting')}
        onPress={() => navigation.navigate('AddCamera')}
      />
    </EmptyState>
  );
}
