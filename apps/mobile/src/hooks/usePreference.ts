import { useCallback } from 'react';
import { usePreferenceStore } from '../stores/preference-store.ts';

type Preference<Value> = [value: Value, setValue: (value: Value) => void];

/** State that is shared by `key` and persisted on this device. `Value` must be JSON. */
export function usePreference<Value>(key: string, defaultValue: Value): Preference<Value> {
  const storedValue = usePreferenceStore((preferences) => preferences[key] as Value | undefined);
  const setValue = useCallback(
    (value: Value) => void usePreferenceStore.setState({ [key]: value }),
    [key],
  );
  return [storedValue ?? defaultValue, setValue];
}

export function useRedLight(): Preference<boolean> {
  return usePreference('redLight', false);
}
