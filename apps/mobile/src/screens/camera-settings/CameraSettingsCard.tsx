import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/SummaryCard.tsx';
import type { CameraCardProps } from '../live/slot-props.ts';
import { isWaitingForCamera, useCameraSettings } from './useCameraSettings.ts';

export function CameraSettingsCard({ camera }: CameraCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWaiting = isWaitingForCamera(
    useCameraSettings(camera.id, camera.status === 'online').data,
  );
  const sharedState = camera.publicPage ? 'public' : 'sharedState';
  const membership = camera.inNetwork ? 'networkMember' : 'networkNonMember';
  return (
    <SummaryCard
      title={t('cameraSettings.title')}
      icon="tune-variant"
      tone="neutral"
      value={t(`cameraSettings.sharing.${camera.shared ? sharedState : 'private'}`)}
      caption={t(isWaiting ? 'cameraSettings.waiting' : `cameraSettings.sharing.${membership}`)}
      onPress={() => navigation.navigate('CameraSettings')}
    />
  );
}
