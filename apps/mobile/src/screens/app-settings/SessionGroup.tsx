import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { callApi } from '../../services/api-client.ts';
import { endSession } from '../../stores/session-store.ts';

function signOut(): void {
  // The device discards the token at once, also when the server is unreachable.
  callApi('revokeSession', {}).catch(() => undefined);
  endSession();
}

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useApiMutation('deleteAccount');
  return (
    <Dialog
      isVisible
      icon="delete-outline"
      tone="danger"
      title={t('appSettings.deleteTitle')}
      message={t('appSettings.deleteMessage')}
      confirm={{
        label: t('appSettings.deleteConfirm'),
        variant: 'danger',
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate({}, { onSuccess: endSession }),
      }}
      onClose={onClose}
    >
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}

export function SessionGroup(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Group>
        <Row
          icon="logout"
          tone="neutral"
          title={t('appSettings.signOut')}
          caption={t('appSettings.signOutCaption')}
          onPress={signOut}
        />
        <Row
          icon="delete-outline"
          isDanger
          title={t('appSettings.deleteAccount')}
          onPress={() => setIsConfirming(true)}
        />
      </Group>
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
