import {
  isNotificationAllowed,
  type NotificationType,
  type PushMessage,
} from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, UTC_RULES } from '../../format/time.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useCameras } from '../../hooks/useCameras.ts';
import { usePlatform } from '../../platform/usePlatform.ts';
import { usePreferenceStore } from '../../stores/preference-store.ts';
import { selectCamera } from '../../stores/session-store.ts';

/** Missed messages arrive together, so the device applies the 15-minute limit again. */
function claimNotificationSlot(type: NotificationType): boolean {
  const key = `notifications.shownAtMs.${type}`;
  const shownAtMs = usePreferenceStore.getState()[key] as number | undefined;
  const isAllowed = isNotificationAllowed(shownAtMs, Date.now());
  if (isAllowed) usePreferenceStore.setState({ [key]: Date.now() });
  return isAllowed;
}

/** Shows the gateway's messages as notifications, and opens the subject of a pressed one. */
export function NotificationBridge(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pushGateway, localNotifier } = usePlatform();
  const pushToken = useApiQuery('getAccount', {}).data?.pushToken ?? null;
  const cameras = useCameras().data?.items;

  const showMessage = useEffectEvent((message: PushMessage) => {
    const { type, cameraId, cameraName, at } = message;
    if (!claimNotificationSlot(type)) return;
    const time = formatDateTime(at, cameras?.find(({ id }) => id === cameraId) ?? UTC_RULES);
    localNotifier
      .showNotification({
        title: t(`notifications.messages.${type}.title`, { name: cameraName }),
        body: t(`notifications.messages.${type}.body`, { time }),
        categoryName: t(`notifications.types.${type}`),
        message,
      })
      // The preferences screen explains a missing permission; here there is nowhere to show it.
      .catch(() => undefined);
  });

  const openSubject = useEffectEvent(({ type, cameraId, subjectId }: PushMessage) => {
    selectCamera(cameraId);
    if (type === 'cameraOffline') navigation.navigate('Health');
    else if (type === 'fireball') navigation.navigate('FireballDetail', { fireballId: subjectId });
    else navigation.navigate('EventDetail', { eventId: subjectId });
  });

  useEffect(() => pushGateway.onMessage((message) => showMessage(message)), [pushGateway]);
  useEffect(() => localNotifier.onPress((message) => openSubject(message)), [localNotifier]);
  useEffect(() => {
    pushGateway.register(pushToken);
    return () => pushGateway.register(null);
  }, [pushGateway, pushToken]);

  return null;
}
