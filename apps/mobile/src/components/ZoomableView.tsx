import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useElementSize } from '../hooks/useElementSize.ts';
import { useWheelZoom } from './zoom/useWheelZoom.ts';
import { applyPan, applyZoom, IDENTITY_TRANSFORM } from './zoom/zoom-transform.ts';

const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomableViewProps {
  style?: StyleProp<ViewStyle>;
  maxScale?: number;
  /** Reports the zoom factor at the end of each gesture. */
  onScaleSettled?: (scale: number) => void;
  children: ReactNode;
}

/** Zooms `children` by pinch, double tap and wheel. Unzoomed, a drag scrolls the page. */
export function ZoomableView({
  style,
  maxScale = 8,
  onScaleSettled,
  children,
}: ZoomableViewProps): ReactNode {
  const [size, handleLayout] = useElementSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const bounds = { ...size, maxScale };

  const settleScale = (scale: number): void => {
    setIsZoomed(scale > 1);
    onScaleSettled?.(scale);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(settleScale, transform.get().scale);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(applyPan(transform.get(), changeX, changeY, bounds));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const target =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, bounds);
      transform.set(withTiming({ ...target }));
      scheduleOnRN(settleScale, target.scale);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const viewRef = useWheelZoom(
    (factor, focus) => {
      if (factor <= 1 && transform.get().scale === 1) return false;
      transform.set(applyZoom(transform.get(), factor, focus, bounds));
      return true;
    },
    () => settleScale(transform.get().scale),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View ref={viewRef} onLayout={handleLayout} style={[styles.viewport, style]}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
