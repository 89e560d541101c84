import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Field } from '../../components/Field.tsx';
import { Text } from '../../components/Text.tsx';
import { URL_INPUT_PROPS } from '../../components/TextField.tsx';
import { createFieldSchema } from '../../forms/field-schemas.ts';
import { t } from '../../i18n/index.ts';
import { verifyServer } from '../../services/api-client.ts';
import { setServerUrl } from '../../stores/session-store.ts';
import { serverUrlSchema } from './server-url.ts';

const formSchema = z.object({
  serverUrl: createFieldSchema(serverUrlSchema, t('common.validation.url')),
});

interface ServerStepProps {
  serverUrl: string;
  onDone: () => void;
}

async function connectToServer(serverUrl: string): Promise<void> {
  await verifyServer(serverUrl);
  setServerUrl(serverUrl);
}

export function ServerStep({ serverUrl, onDone }: ServerStepProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { serverUrl },
  });
  const connection = useMutation({ mutationFn: connectToServer, onSuccess: onDone });
  const submitForm = handleSubmit((values) => connection.mutate(values.serverUrl));

  return (
    <Card title={t('signIn.server')}>
      <Text color="textSecondary">{t('signIn.serverMessage')}</Text>
      <Field
        control={control}
        name="serverUrl"
        label={t('signIn.serverAddress')}
        placeholder="https://sky.example.org"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
        {...URL_INPUT_PROPS}
      />
      <ErrorNotice error={connection.error} />
      <Button label={t('signIn.connect')} isLoading={connection.isPending} onPress={submitForm} />
      {serverUrl !== '' && (
        <Button
          variant="quiet"
          label={t('common.cancel')}
          isDisabled={connection.isPending}
          onPress={onDone}
        />
      )}
    </Card>
  );
}
