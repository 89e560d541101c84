import { contentWidths, spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader, TabHeader, type HeaderProps } from './Header.tsx';
import { PageBackground } from './PageBackground.tsx';

/** Height that the tab bar covers above the bottom inset; null outside the tab navigator. */
export const TabBarInsetContext = createContext<number | null>(null);

export interface FrameProps extends HeaderProps {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Uses the wide content column on a desktop. */
  isWide?: boolean;
}

interface ScreenFrameProps extends FrameProps {
  /** Renders the body, with `contentStyle` on its content container and `tabHeader` first in it. */
  children: (contentStyle: ViewStyle, tabHeader: ReactNode) => ReactNode;
}

/** The background, header, insets and keyboard avoidance that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  footer,
  isWide,
  children,
  ...headerProps
}: ScreenFrameProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarInset = useContext(TabBarInsetContext);
  const { title } = headerProps;
  // The browser shows this option as the document title.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const isTab = tabBarInset !== null;
  const bottomPadding = insets.bottom + (tabBarInset ?? 0) + spacing.lg;
  const column: ViewStyle = {
    width: '100%',
    maxWidth: isWide ? contentWidths.wide : contentWidths.regular,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  };
  const contentStyle = {
    ...column,
    paddingTop: spacing.lg,
    paddingBottom: footer ? spacing.lg : bottomPadding,
  };

  return (
    <View style={styles.fill}>
      <PageBackground />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {!isTab && (
          <View style={[column, styles.bar]}>
            <BackHeader {...headerProps} />
          </View>
        )}
        {children(contentStyle, isTab && <TabHeader {...headerProps} />)}
        {footer ? (
          <View style={[column, styles.bar, { paddingBottom: bottomPadding }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { zIndex: 1, gap: spacing.sm, paddingTop: spacing.md },
});
