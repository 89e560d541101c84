import type { Camera, HealthIssue, HealthIssueCode } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';

/** An issue with its hint and, where the app can resolve it, a link to the right screen. */
export function IssueNotice({ camera, issue }: { camera: Camera; issue: HealthIssue }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPairing = (): void => navigation.navigate('PairCamera', { cameraId: camera.id });
  const settingsAction = {
    label: t('health.openSettings'),
    onPress: () => navigation.navigate('CameraSettings'),
  };
  const actions: Partial<Record<HealthIssueCode, Action>> = {
    FETCH_FAILED: settingsAction,
    LATITUDE_FLIPPED: settingsAction,
    LONGITUDE_FLIPPED: settingsAction,
    ...(camera.kind === 'own' && {
      NEVER_CONNECTED: { label: t('pairing.finishPairing'), onPress: openPairing },
      CAMERA_UNREACHABLE: { label: t('pairing.changeWifi'), onPress: openPairing },
    }),
  };
  return (
    <Notice
      tone="warning"
      title={t(`health.issues.${issue.code}`)}
      message={issue.hint}
      action={actions[issue.code]}
    />
  );
}
