import type { PixelPoint } from '@nightdome/contracts';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { MAX_TAP_DISTANCE_PT } from '../../../components/sky/find-object.ts';

interface GestureSurfaceProps {
  /** Receives the horizontal movement since the previous call. */
  onDrag: (changePt: number) => void;
  onTap: (point: PixelPoint) => void;
}

/**
 * Fills its parent. It uses the responder system because its callbacks change on each frame, and a
 * gesture handler would send its configuration to the native side each time.
 */
export function GestureSurface({ onDrag, onTap }: GestureSurfaceProps): ReactNode {
  const touchRef = useRef({ pageX: 0, isDragging: false });
  const handleMove = ({ nativeEvent: { pageX } }: GestureResponderEvent): void => {
    const changePt = pageX - touchRef.current.pageX;
    if (!touchRef.current.isDragging && Math.abs(changePt) <= MAX_TAP_DISTANCE_PT) return;
    touchRef.current = { pageX, isDragging: true };
    onDrag(changePt);
  };
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX } }) => {
        touchRef.current = { pageX, isDragging: false };
      }}
      onResponderMove={handleMove}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) => {
        if (!touchRef.current.isDragging) onTap({ x: locationX, y: locationY });
      }}
    />
  );
}
