import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { CodeInput } from '../../components/CodeInput.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ProgressLabel } from '../../components/ProgressLabel.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { hasErrorCode } from '../../services/request-error.ts';
import { startSession } from '../../stores/session-store.ts';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

function isCodeRejected(error: unknown): boolean {
  return hasErrorCode(error, 'CODE_INVALID', 'CODE_EXPIRED');
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [enteredCode, setEnteredCode] = useState('');
  const verification = useApiMutation('verifySignInCode');
  const codeRequest = useApiMutation('requestSignInCode');

  function verifyCode(code: string): void {
    codeRequest.reset();
    verification.mutate(
      { body: { email, code } },
      {
        onSuccess: ({ token, user }) => startSession(token, user.id),
        onError: (error) => isCodeRejected(error) && setEnteredCode(''),
      },
    );
  }

  function resendCode(): void {
    verification.reset();
    setEnteredCode('');
    codeRequest.mutate({ body: { email } });
  }

  const isInvalid = isCodeRejected(verification.error);
  return (
    <Card title={t('signIn.codeTitle')}>
      <Text color="textSecondary">{t('signIn.codeSent', { email })}</Text>
      <CodeInput
        label={t('signIn.code')}
        value={enteredCode}
        isInvalid={isInvalid && enteredCode === ''}
        onChange={setEnteredCode}
        onComplete={verifyCode}
      />
      {verification.isPending && <ProgressLabel label={t('signIn.checking')} />}
      <ErrorNotice
        error={verification.error}
        onRetry={isInvalid ? undefined : () => verifyCode(enteredCode)}
      />
      <ErrorNotice error={codeRequest.error} />
      {codeRequest.isSuccess && <Notice tone="good" title={t('signIn.resent')} />}
      <Stack direction="row" gap="none" justify="space-around" isWrapping>
        <Button variant="quiet" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="quiet"
          label={t('signIn.resend')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      </Stack>
    </Card>
  );
}
