import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

export interface StackProps extends ViewProps {
  direction?: 'row' | 'column';
  gap?: keyof typeof spacing;
  /** Defaults to `center` in a row. */
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isWrapping?: boolean;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Stack({
  direction,
  gap = 'md',
  align = direction === 'row' ? 'center' : undefined,
  justify,
  isWrapping,
  isFlexible,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: FlexStyle = {
    flexDirection: direction,
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : undefined,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}
