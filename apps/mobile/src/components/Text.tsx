import { typography, type Palette, type TextVariant, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/useTheme.ts';

export type TextColor = 'text' | 'textSecondary' | 'onAccent' | 'onMedia' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and to `text` otherwise. */
  color?: TextColor;
  isCentered?: boolean;
  isHeading?: boolean;
}

/** Resolves a `TextColor` role; any other value is returned as the colour itself. */
export function resolveColor(colors: Palette, color: string): string {
  if (color === 'onMedia') return colors.media.text;
  if (color === 'text' || color === 'textSecondary' || color === 'onAccent') return colors[color];
  return color in colors.tones ? colors.tones[color as Tone].foreground : color;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'textSecondary' : 'text',
  isCentered,
  isHeading,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      style={[
        styles[variant],
        { color: resolveColor(colors, color) },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
