import { MINUTE_MS, type Units } from '@nightdome/contracts';
import { usesMetricSystem } from 'react-native-localize';
import { useSessionStore } from '../stores/session-store.ts';
import { useApiQuery } from './useApiQuery.ts';

/** The account's units; for a visitor, those of the device's region. */
export function useUnits(): Units {
  const isSignedIn = useSessionStore((session) => session.token !== null);
  const account = useApiQuery(
    'getAccount',
    {},
    { isEnabled: isSignedIn, staleTimeMs: 5 * MINUTE_MS },
  );
  return account.data?.units ?? (isSignedIn || usesMetricSystem() ? 'metric' : 'imperial');
}
