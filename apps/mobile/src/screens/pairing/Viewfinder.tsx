import { radii } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MediaSurface } from '../../components/MediaSurface.tsx';
import type { CodeScannerProps } from '../../platform/code-scanner.ts';
import { usePlatform } from '../../platform/usePlatform.ts';
import { useTheme } from '../../theme/useTheme.ts';

const CORNER_PATH = 'M16 30v-8a6 6 0 0 1 6-6h8';
const CORNER_ANGLES_DEG = [0, 90, 180, 270];

export function Viewfinder(props: CodeScannerProps): ReactNode {
  const { CodeScanner } = usePlatform();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <MediaSurface style={styles.picture}>
        <CodeScanner {...props} />
      </MediaSurface>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
          {CORNER_ANGLES_DEG.map((angleDeg) => (
            <Path
              key={angleDeg}
              d={CORNER_PATH}
              transform={`rotate(${angleDeg} 50 50)`}
              stroke={colors.media.scanFrame}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420, aspectRatio: 1, alignSelf: 'center' },
  picture: { flex: 1, borderRadius: radii.dialog },
  overlay: { pointerEvents: 'none' },
});
