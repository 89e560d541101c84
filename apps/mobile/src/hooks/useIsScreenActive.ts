import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsScreenFocused } from './useIsScreenFocused.ts';

/** True while this screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsScreenFocused() && isAppActive;
}
