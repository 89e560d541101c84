import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SessionState {
  /** Base URL without a trailing slash; empty until one is chosen. */
  serverUrl: string;
  token: string | null;
  userId: string | null;
  selectedCameraId: string | null;
}

const SIGNED_OUT_STATE = { token: null, userId: null, selectedCameraId: null };

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ serverUrl: '', ...SIGNED_OUT_STATE }), {
    name: 'nightdome.session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function startSession(token: string, userId: string): void {
  useSessionStore.setState({ token, userId });
}

export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

/** Also ends the session, so that its token never reaches another server. */
export function setServerUrl(serverUrl: string): void {
  useSessionStore.setState({ serverUrl, ...SIGNED_OUT_STATE });
}

export function selectCamera(selectedCameraId: string): void {
  useSessionStore.setState({ selectedCameraId });
}
