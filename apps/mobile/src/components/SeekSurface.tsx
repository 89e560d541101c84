import { MIN_TOUCH_TARGET, spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useElementSize } from '../hooks/useElementSize.ts';

const STEPS_BY_KEY: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

interface SeekSurfaceProps {
  label: string;
  /** The current position, from 0 to 1. */
  fraction: number;
  valueText?: string;
  onSeek: (fraction: number) => void;
  /** Moves by the smallest step; `direction` is -1 or 1. */
  onStep: (direction: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes `children` a horizontal slider. A vertical drag still scrolls the page. */
export function SeekSurface({
  label,
  fraction,
  valueText,
  onSeek,
  onStep,
  style,
  children,
}: SeekSurfaceProps): ReactNode {
  const [{ width }, handleLayout] = useElementSize();
  const seekToPointer = ({ x }: { x: number }): void => onSeek(Math.min(1, Math.max(0, x / width)));
  const gesture = useCompetingGestures(
    useTapGesture({ runOnJS: true, maxDistance: spacing.sm, onActivate: seekToPointer }),
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-spacing.xs, spacing.xs],
      failOffsetY: [-spacing.md, spacing.md],
      onUpdate: seekToPointer,
    }),
  );
  // react-native-web has no accessibility actions; there the arrow keys move a slider.
  const keyboardProps = {
    onKeyDown({ nativeEvent }: { nativeEvent: { key: string } }): void {
      const direction = STEPS_BY_KEY[nativeEvent.key];
      if (direction) onStep(direction);
    },
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={handleLayout}
        style={[styles.surface, style]}
        {...keyboardProps}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
});
