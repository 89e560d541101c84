import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/useTheme.ts';
import { resolveColor, type TextColor } from './Text.tsx';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  /** A text colour role, or a value from the palette. */
  color?: TextColor | (string & {});
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(colors, color)}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
