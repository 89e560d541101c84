import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog.tsx';

export interface LeaveGuardProps {
  isActive: boolean;
  /** Replaces the default question about discarding unsaved input. */
  texts?: { title: string; message: string; confirm: string; keep: string };
}

/** While `isActive`, asks for confirmation before the screen is removed. */
export function LeaveGuard({ isActive, texts }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));
  if (pendingAction === null) return null;

  const { title, message, confirm, keep } = texts ?? t('common.discard', { returnObjects: true });
  return (
    <Dialog
      isVisible
      title={title}
      message={message}
      closeLabel={keep}
      onClose={() => setPendingAction(null)}
      confirm={{
        label: confirm,
        variant: 'danger',
        onPress: () => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        },
      }}
    />
  );
}
