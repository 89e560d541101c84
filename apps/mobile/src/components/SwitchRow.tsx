import { radii } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { Row, type RowProps } from './Row.tsx';
import { Touchable } from './Touchable.tsx';

export interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'caption' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is one switch, so it has a single accessible element and a large target. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.caption}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceInset,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
