import { SECOND_MS } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { LeaveGuard } from '../../components/LeaveGuard.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ProgressLabel } from '../../components/ProgressLabel.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useCameras } from '../../hooks/useCameras.ts';
import type { UploadCredentials } from './upload-credentials.ts';
import { UploadValues } from './UploadValues.tsx';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

interface UploadSetupProps {
  cameraId: string;
  credentials: UploadCredentials;
}

/** Shows the SyncAPI settings for indi-allsky, then waits for the camera's first upload. */
export function UploadSetup({ cameraId, credentials }: UploadSetupProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'addCamera.upload' });
  const navigation = useNavigation();
  const cameras = useCameras({ pollIntervalMs: POLL_INTERVAL_MS });
  const hasImage = Boolean(cameras.data?.items.find(({ id }) => id === cameraId)?.latestImage);

  const footer = hasImage ? (
    <>
      <Notice tone="good" title={t('received')} />
      <Button
        label={t('openLive')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Live' }, { pop: true })}
      />
    </>
  ) : (
    <Card>
      <ProgressLabel label={t('waiting')} />
    </Card>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <UploadValues cameraId={cameraId} {...credentials} />
      <LeaveGuard
        isActive={!hasImage}
        texts={{
          title: t('leaveTitle'),
          message: t('leaveMessage'),
          confirm: t('leave'),
          keep: t('stay'),
        }}
      />
    </Screen>
  );
}
