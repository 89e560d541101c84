import type { ReactNode } from 'react';
import { Modal, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../theme/useTheme.ts';
import { RedLightBoundary } from './RedLightBoundary.tsx';

export interface FullScreenModalProps {
  isVisible: boolean;
  /** Accessible name. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A black edge-to-edge window. `children` apply the safe-area insets and offer a close button. */
export function FullScreenModal({
  isVisible,
  label,
  onClose,
  children,
}: FullScreenModalProps): ReactNode {
  const { colors } = useTheme();
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <RedLightBoundary style={{ backgroundColor: colors.media.background }}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </RedLightBoundary>
    </Modal>
  );
}
