import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '../../components/CopyRow.tsx';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Row } from '../../components/Row.tsx';
import { resolveServerUrl } from '../../services/api-client.ts';

interface UploadValuesProps extends PropsWithChildren {
  cameraId: string;
  apiUser: string;
  /** Null when only the server holds the key; `children` then replace its row. */
  apiKey: string | null;
}

/** The values to enter on indi-allsky's SyncAPI tab. */
export function UploadValues({
  cameraId,
  apiUser,
  apiKey,
  children,
}: UploadValuesProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'addCamera.upload' });
  const uploadUrl = resolveServerUrl(`/ingest/indi-allsky/${cameraId}`);
  return (
    <>
      {apiKey !== null && (
        <Notice icon="key-outline" title={t('onceTitle')} message={t('onceMessage')} />
      )}
      {uploadUrl.startsWith('http:') && (
        <Notice tone="warning" title={t('httpsTitle')} message={t('httpsMessage')} />
      )}
      <Group title={t('valuesGroup')}>
        <CopyRow label={t('url')} value={uploadUrl} />
        <CopyRow label={t('user')} value={apiUser} />
        {apiKey === null ? children : <CopyRow label={t('key')} value={apiKey} />}
      </Group>
      <Group title={t('settingsGroup')} footer={t('settingsFooter')}>
        <Row title={t('enable')} value={t('on')} />
        <Row title={t('afterS3')} value={t('off')} />
        <Row title={t('emptyFile')} value={t('off')} />
        <Row title={t('images')} value="1" />
        <Row title={t('panoramas')} value="0" />
      </Group>
    </>
  );
}
