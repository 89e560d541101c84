import type { PairingLabel, SetupStatus } from '@nightdome/contracts';
import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../platform/usePlatform.ts';
import { fetchSetupStatus } from './hotspot-client.ts';
import {
  type PairingInput,
  type PairingOptions,
  type PairingOutcome,
  type PairingStep,
  runPairing,
} from './pairing-flow.ts';

export interface PairingProgress {
  step: PairingStep;
  stepStartMs: number;
  isManualJoin: boolean;
  /** The app only reads the cause of the last failure from the camera. */
  isDiagnosis: boolean;
}

export type PairingResult =
  PairingOutcome | { kind: 'diagnosed'; status: SetupStatus } | { kind: 'error'; error: unknown };

export interface Pairing {
  /** Null while nothing runs. */
  progress: PairingProgress | null;
  result: PairingResult | null;
  startPairing: (input: PairingInput) => void;
  startDiagnosis: () => void;
  cancelOperation: () => void;
}

async function diagnoseFailure(options: PairingOptions): Promise<PairingResult> {
  options.onStep('join');
  const status = await fetchSetupStatus(options);
  return status ? { kind: 'diagnosed', status } : { kind: 'hotspotNotFound' };
}

/** Runs one exchange with the camera of `label` at a time, and cancels it on unmount. */
export function usePairing(label: PairingLabel): Pairing {
  const { hotspotConnector: connector } = usePlatform();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<PairingProgress | null>(null);
  const [result, setResult] = useState<PairingResult | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelOperation(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function runOperation(
    operation: (options: PairingOptions) => Promise<PairingResult>,
  ): Promise<void> {
    cancelOperation();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const isDiagnosis = operation === diagnoseFailure;
    const onStep = (step: PairingStep, isManualJoin = false): void => {
      if (!signal.aborted)
        setProgress({ step, stepStartMs: Date.now(), isManualJoin, isDiagnosis });
    };
    const options = {
      label,
      connector,
      signal,
      onStep,
      onManualJoinNeeded: () => onStep('join', true),
    };
    const nextResult = await operation(options).catch((error: unknown) => ({
      kind: 'error' as const,
      error,
    }));
    if (signal.aborted) return;
    setResult(nextResult);
    if (nextResult.kind !== 'online') setProgress(null);
  }

  return {
    progress,
    result,
    startPairing: (input) => void runOperation((options) => runPairing(input, options)),
    startDiagnosis: () => void runOperation(diagnoseFailure),
    cancelOperation,
  };
}
