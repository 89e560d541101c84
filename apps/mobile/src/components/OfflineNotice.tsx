import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks/useIsOffline.ts';
import { Notice } from './Notice.tsx';

/** Rendered only while offline. `message` names the action that needs a connection. */
export function OfflineNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={message}
    />
  );
}
