import { fontFamilies, radii, spacing } from '@nightdome/design-tokens';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { useTheme } from '../theme/useTheme.ts';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;
export const URL_INPUT_PROPS = { ...VERBATIM_INPUT_PROPS, inputMode: 'url' } as const;
/** The decimal keypads of iOS and of mobile browsers have no minus sign. */
export const SIGNED_NUMBER_INPUT_PROPS = {
  autoCorrect: false,
  keyboardType: Platform.select<TextInputProps['keyboardType']>({ ios: 'numbers-and-punctuation' }),
};

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Unit shown after the input. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { name, colors } = useTheme();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Stack direction="row" gap="sm">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          keyboardAppearance={name === 'light' ? 'light' : 'dark'}
          placeholderTextColor={colors.controlBorder}
          style={[
            styles.input,
            error !== undefined && styles.invalid,
            inputProps.editable === false && styles.readOnly,
            style,
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </Stack>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    outlineColor: colors.accent,
    backgroundColor: colors.surfaceInset,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    // Safari on iOS zooms into an input with a smaller font.
    fontSize: 16,
  },
  // Aligns the inputs of a form whose units differ in length.
  suffix: { minWidth: 24 },
  invalid: { borderColor: colors.tones.danger.foreground },
  readOnly: { color: colors.textSecondary },
}));
