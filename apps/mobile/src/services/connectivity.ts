import { SECOND_MS } from '@nightdome/contracts';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useSessionStore } from '../stores/session-store.ts';
import { callApi } from './api-client.ts';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

function probeServer(): void {
  const hasServer = useSessionStore.getState().serverUrl !== '';
  if (!hasServer || onlineManager.isOnline() || !focusManager.isFocused()) return;
  // callApi reports the outcome to onlineManager.
  callApi('checkReadiness', {}, { timeoutMs: PROBE_INTERVAL_MS }).catch(() => undefined);
}

/** Feeds react-query's focus and online state. "Online" means that the server is reachable. */
export function monitorConnectivity(): void {
  // NetInfo's own reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
  setInterval(probeServer, PROBE_INTERVAL_MS);
}
