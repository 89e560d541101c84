import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Field } from '../../components/Field.tsx';
import { Text } from '../../components/Text.tsx';
import { VERBATIM_INPUT_PROPS } from '../../components/TextField.tsx';
import { createFieldSchema } from '../../forms/field-schemas.ts';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { t } from '../../i18n/index.ts';

const formSchema = z.object({ email: createFieldSchema(emailSchema, t('signIn.emailInvalid')) });

interface EmailStepProps {
  initialEmail: string;
  onChangeEmail: (text: string) => void;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onChangeEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useApiMutation('requestSignInCode');
  const submitForm = handleSubmit((body) => {
    if (!codeRequest.isPending)
      codeRequest.mutate({ body }, { onSuccess: () => onCodeSent(body.email) });
  });

  return (
    <Card title={t('signIn.title')}>
      <Text color="textSecondary">{t('signIn.intro')}</Text>
      <Field
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onChange={({ nativeEvent }) => onChangeEmail(nativeEvent.text)}
        onSubmitEditing={() => submitForm()}
        {...VERBATIM_INPUT_PROPS}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button label={t('signIn.sendCode')} isLoading={codeRequest.isPending} onPress={submitForm} />
    </Card>
  );
}
