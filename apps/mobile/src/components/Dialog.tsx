import { contentWidths, radii, spacing, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles.ts';
import { Button, type ButtonProps } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { RedLightBoundary } from './RedLightBoundary.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** Defaults to "Cancel" beside `confirm`, and to "Close" without it. */
  closeLabel?: string;
  confirm?: ButtonProps;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  tone,
  onClose,
  closeLabel,
  confirm,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <RedLightBoundary style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
          <View
            style={[
              styles.dialog,
              { marginTop: insets.top + spacing.xl, marginBottom: insets.bottom + spacing.xl },
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Stack direction="row">
                {icon && <IconTile icon={icon} tone={tone} size={44} />}
                <Text variant="barTitle" isHeading style={styles.title}>
                  {title}
                </Text>
              </Stack>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
              {children}
            </ScrollView>
            <Stack direction="row" isWrapping style={styles.actions}>
              <View style={styles.action}>
                <Button
                  variant="secondary"
                  label={closeLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
                  onPress={onClose}
                />
              </View>
              {confirm && (
                <View style={styles.action}>
                  <Button {...confirm} />
                </View>
              )}
            </Stack>
          </View>
        </KeyboardAvoidingView>
      </RedLightBoundary>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: contentWidths.dialog,
    flexShrink: 1,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  title: { flex: 1 },
  actions: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  action: { flexGrow: 1 },
}));
