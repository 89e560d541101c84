import { SIGN_IN_CODE_LENGTH } from '@nightdome/contracts';
import { radii } from '@nightdome/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

const COMPLETE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  isInvalid?: boolean;
}

/** Pasted `text` may have separators, or be a sentence with other numbers in it. */
function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return (
    COMPLETE_CODE_PATTERN.exec(normalizedText)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}

/** Draws one box per digit beneath a single transparent input, so paste and autofill work. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  isInvalid,
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    const code = extractCode(text);
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) onComplete(code);
  }

  return (
    <View>
      <Stack aria-hidden direction="row" gap="sm">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === value.length && styles.active,
            ]}
          >
            <Text variant="pageTitle" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Stack>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceInset,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.tones.danger.foreground },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
