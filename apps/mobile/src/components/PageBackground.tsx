import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.ts';

export const PageBackground = memo(function PageBackground() {
  const gradientId = useId();
  const { background, backgroundGradient: stops } = useTheme().colors;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      {stops && (
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              {stops.map((color, index) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
});
