import { type NotificationType, notificationTypeSchema } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { usePlatform } from '../../platform/usePlatform.ts';
import { EVENT_ICONS } from './event-appearance.ts';

const ICONS = { ...EVENT_ICONS, cameraOffline: 'camera-off-outline' } as const;

export function NotificationPreferences(): ReactNode {
  const { t } = useTranslation();
  const { localNotifier } = usePlatform();
  const [isBlocked, setIsBlocked] = useState(false);
  const saved = useApiQuery('getNotificationPreferences', {});
  const update = useApiMutation('updateNotificationPreferences', {
    invalidates: ['getNotificationPreferences', 'getAccount'],
  });
  const preferences = { ...saved.data, ...(update.isPending && update.variables.body) };
  const isOffline = useIsOffline();
  const isDisabled = isOffline || !saved.data;

  function toggleType(type: NotificationType, isOn: boolean): void {
    update.mutate({ body: { [type]: isOn } });
    if (isOn) void localNotifier.requestPermission().then((isGranted) => setIsBlocked(!isGranted));
  }

  return (
    <>
      <Group title={t('notifications.title')} footer={t('notifications.footer')}>
        {notificationTypeSchema.options.map((type) => (
          <SwitchRow
            key={type}
            icon={ICONS[type]}
            title={t(`notifications.types.${type}`)}
            value={preferences[type] ?? false}
            isDisabled={isDisabled}
            onValueChange={(isOn) => toggleType(type, isOn)}
          />
        ))}
        <SwitchRow
          icon="email-outline"
          tone="violet"
          title={t('notifications.byEmail')}
          caption={t('notifications.byEmailCaption')}
          value={preferences.byEmail ?? false}
          isDisabled={isDisabled}
          onValueChange={(byEmail) => update.mutate({ body: { byEmail } })}
        />
      </Group>
      {isBlocked && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t('notifications.blockedTitle')}
          message={t('notifications.blockedMessage')}
        />
      )}
      {!isOffline && <ErrorNotice error={saved.error} onRetry={saved.refetch} />}
      <ErrorNotice error={update.error} />
    </>
  );
}
