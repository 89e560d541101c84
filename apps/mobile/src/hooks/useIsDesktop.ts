import { DESKTOP_MIN_WIDTH } from '@nightdome/design-tokens';
import { useWindowDimensions } from 'react-native';

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
}
