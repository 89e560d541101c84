import { zodResolver } from '@hookform/resolvers/zod';
import type { User } from '@nightdome/contracts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Field } from '../../components/Field.tsx';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { nameFieldSchema } from '../../forms/field-schemas.ts';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { useSessionStore } from '../../stores/session-store.ts';

const formSchema = z.object({ displayName: nameFieldSchema });

interface DisplayNameDialogProps {
  displayName: string;
  onClose: () => void;
}

function DisplayNameDialog({ displayName, onClose }: DisplayNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const update = useApiMutation('updateAccount', { invalidates: ['getAccount'] });
  const submitForm = handleSubmit((body) => update.mutate({ body }, { onSuccess: onClose }));
  return (
    <Dialog
      isVisible
      title={t('appSettings.changeName')}
      confirm={{
        label: t('common.save'),
        isLoading: update.isPending,
        isDisabled: isOffline,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <Field
        control={control}
        name="displayName"
        label={t('appSettings.displayName')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={update.error} />
    </Dialog>
  );
}

export function AccountGroup({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((session) => session.serverUrl);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Group title={t('appSettings.accountGroup')}>
        <Row
          icon="account-outline"
          title={t('appSettings.displayName')}
          caption={user.displayName}
          onPress={() => setIsEditing(true)}
        />
        <Row
          icon="email-outline"
          tone="neutral"
          title={t('appSettings.email')}
          caption={user.email}
        />
        <Row
          icon="server-outline"
          tone="neutral"
          title={t('appSettings.server')}
          caption={serverUrl}
        />
      </Group>
      {isEditing && (
        <DisplayNameDialog displayName={user.displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
