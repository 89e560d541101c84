import { createContext, useContext } from 'react';

export const ScreenFocusContext = createContext(true);

/** Like `useIsFocused`, but it changes only after the navigation has been painted. */
export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext);
}
