import { type NotificationType, notificationTypeSchema } from '@nightdome/contracts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { usePendingBody } from '../../hooks/usePendingBody.ts';
import { usePlatform } from '../../platform/usePlatform.ts';
import { EVENT_ICONS } from './event-appearance.ts';

const ICONS = { ...EVENT_ICONS, cameraOffline: 'camera-off-outline' } as const;

export function NotificationPreferences(): ReactNode {
  const { t } = useTranslation();
  const { localNotifier } = usePlatform();
  // The preferences belong to the account, so a device may never have been asked for permission.
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: localNotifier.hasPermission,
    staleTime: 0,
    meta: { isPersisted: false },
  });
  const saved = useApiQuery('getNotificationPreferences', {});
  const update = useApiMutation('updateNotificationPreferences', {
    invalidates: ['getNotificationPreferences', 'getAccount'],
  });
  const preferences = { ...saved.data, ...usePendingBody('updateNotificationPreferences') };
  const isOffline = useIsOffline();
  const isDisabled = isOffline || !saved.data;
  const isSubscribed = notificationTypeSchema.options.some((type) => preferences[type]);

  function requestPermission(): void {
    void localNotifier.requestPermission().then(() => permission.refetch());
  }

  function toggleType(type: NotificationType, isOn: boolean): void {
    update.mutate({ body: { [type]: isOn } });
    if (isOn) requestPermission();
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
      {isSubscribed && permission.data === false && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t('notifications.blockedTitle')}
          message={t('notifications.blockedMessage')}
          action={{ label: t('notifications.allow'), onPress: requestPermission }}
        />
      )}
      {!isOffline && <ErrorNotice error={saved.error} onRetry={saved.refetch} />}
      <ErrorNotice error={update.error} />
    </>
  );
}
