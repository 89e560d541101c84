import { contentWidths, spacing } from '@nightdome/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Group } from '../../components/Group.tsx';
import { Logo } from '../../components/Logo.tsx';
import { PageBackground } from '../../components/PageBackground.tsx';
import { Row } from '../../components/Row.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import type { RootScreenProps } from '../../navigation/types.ts';
import { useSessionStore } from '../../stores/session-store.ts';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';
import { ServerStep } from './ServerStep.tsx';

type SignInStep = 'server' | 'email' | 'code';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((session) => session.serverUrl);
  const [step, setStep] = useState<SignInStep>(serverUrl === '' ? 'server' : 'email');
  const [email, setEmail] = useState('');
  useEffect(() => navigation.setOptions({ title: t('signIn.title') }), [navigation, t]);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  return (
    <View style={styles.fill}>
      <PageBackground />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack align="center" gap="lg" style={styles.brand}>
              <Logo size={84} />
              <Stack gap="xs">
                <Text variant="display" isHeading isCentered>
                  {t('common.appName')}
                </Text>
                <Text color="textSecondary" isCentered>
                  {t('signIn.tagline')}
                </Text>
              </Stack>
            </Stack>
            {step === 'server' && (
              <ServerStep serverUrl={serverUrl} onDone={() => setStep('email')} />
            )}
            {step === 'code' && <CodeStep email={email} onChangeEmail={() => setStep('email')} />}
            {step === 'email' && (
              <>
                <EmailStep
                  initialEmail={email}
                  onChangeEmail={setEmail}
                  onCodeSent={handleCodeSent}
                />
                <Group>
                  <Row
                    icon="earth"
                    tone="violet"
                    title={t('signIn.visitor')}
                    caption={t('signIn.visitorCaption')}
                    onPress={() => navigation.navigate('PublicCameras')}
                  />
                  <Row
                    icon="server-outline"
                    tone="neutral"
                    title={t('signIn.server')}
                    caption={serverUrl}
                    onPress={() => setStep('server')}
                  />
                </Group>
              </>
            )}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: contentWidths.dialog + 2 * spacing.lg,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  brand: { paddingVertical: spacing.lg },
});
