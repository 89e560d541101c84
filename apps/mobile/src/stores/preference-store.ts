import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Per-device preferences by key. They survive sign-out. */
export const usePreferenceStore = create<Record<string, unknown>>()(
  persist(() => ({}), {
    name: 'nightdome.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
