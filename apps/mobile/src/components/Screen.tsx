import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl.tsx';
import { ScreenFrame, type FrameProps } from './ScreenFrame.tsx';

export interface ScreenProps extends FrameProps {
  isScrollable?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  isScrollable = true,
  onRefresh,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      {(contentStyle, tabHeader) =>
        isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[contentStyle, styles.content]}
          >
            {tabHeader}
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.content, styles.fill]}>
            {tabHeader}
            {children}
          </View>
        )
      }
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg }, fill: { flex: 1 } });
