import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/usePlatform.ts';

type Denial = 'cameraDenied' | 'motionDenied';

export interface ArMode {
  hasCompass: boolean;
  isOpen: boolean;
  denial: Denial | null;
  openAr: () => Promise<void>;
  /** Also clears `denial`. */
  closeAr: () => void;
  reportCameraDenied: () => void;
}

/** True after the first reading. A sensor that needs consent cannot be probed and is assumed. */
function useHasCompass(): boolean {
  const { orientationSensor } = usePlatform();
  const [hasCompass, setHasCompass] = useState(orientationSensor.requestPermission !== undefined);
  useEffect(
    () => (hasCompass ? undefined : orientationSensor.subscribe(() => setHasCompass(true))),
    [hasCompass, orientationSensor],
  );
  return hasCompass;
}

export function useArMode(): ArMode {
  const { orientationSensor } = usePlatform();
  const [state, setState] = useState<'closed' | 'open' | Denial>('closed');
  return {
    hasCompass: useHasCompass(),
    isOpen: state === 'open',
    denial: state === 'closed' || state === 'open' ? null : state,
    async openAr() {
      const isGranted = (await orientationSensor.requestPermission?.()) ?? true;
      setState(isGranted ? 'open' : 'motionDenied');
    },
    closeAr: useCallback(() => setState('closed'), []),
    reportCameraDenied: () => setState('cameraDenied'),
  };
}
