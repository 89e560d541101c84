import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Camera,
  type CameraSettings,
  CAPTURE_SETTING_RANGES,
  DEFAULT_SETTING_VALUES,
  detectionTogglesSchema,
  type SettingValues,
} from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { createDecimalFieldSchema } from '../../forms/field-schemas.ts';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { usePreference } from '../../hooks/usePreference.ts';
import { hasErrorCode } from '../../services/request-error.ts';
import { isWaitingForCamera, useCameraSettings } from './useCameraSettings.ts';

const settingsFormSchema = detectionTogglesSchema.extend({
  maxExposureMs: createDecimalFieldSchema(CAPTURE_SETTING_RANGES.maxExposureMs).transform(
    Math.round,
  ),
  gain: createDecimalFieldSchema(CAPTURE_SETTING_RANGES.gain),
  dayNightThresholdLux: createDecimalFieldSchema(CAPTURE_SETTING_RANGES.dayNightThresholdLux),
});
type SettingsFormValues = z.input<typeof settingsFormSchema>;

export type SettingsControl = Control<SettingsFormValues, unknown, SettingValues>;
export type SaveState = 'conflict' | 'failed' | 'waiting' | 'applied' | 'idle';

export interface SettingsEditor {
  query: UseQueryResult<CameraSettings>;
  control: SettingsControl;
  isDirty: boolean;
  isSaving: boolean;
  saveState: SaveState;
  saveError: unknown;
  saveSettings: () => void;
  reloadSettings: () => void;
}

function formatFormValues(values: SettingValues): SettingsFormValues {
  return {
    ...detectionTogglesSchema.parse(values),
    maxExposureMs: String(values.maxExposureMs),
    gain: String(values.gain),
    dayNightThresholdLux: String(values.dayNightThresholdLux),
  };
}

/**
 * The form follows the server until the user edits it. From then on `baseline` is frozen, so a save
 * carries the version that the user saw and cannot overwrite a newer one.
 */
export function useSettingsEditor({ id, status }: Camera): SettingsEditor {
  const query = useCameraSettings(id, status === 'online');
  const mutation = useApiMutation('saveCameraSettings', { invalidates: ['getCameraSettings'] });
  const [seenRejection, setSeenRejection] = usePreference<number | null>(
    `settings.${id}.seenRejection`,
    null,
  );
  const [baseline, setBaseline] = useState(query.data);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(settingsFormSchema),
    values: formatFormValues(baseline ?? DEFAULT_SETTING_VALUES),
  });
  const { isDirty } = formState;
  if (!isDirty && baseline !== query.data) setBaseline(query.data);

  const saveSettings = handleSubmit((values) => {
    if (!baseline) return;
    mutation.mutate(
      { params: { id }, body: { ...values, version: baseline.version } },
      {
        onSuccess: (saved) => {
          setBaseline(saved);
          reset(formatFormValues(saved));
        },
      },
    );
  });

  async function reloadSettings(): Promise<void> {
    const { data, isSuccess } = await query.refetch();
    if (!isSuccess) return;
    mutation.reset();
    setSeenRejection(data.rejectedVersion);
    reset(formatFormValues(data));
  }

  function getSaveState(): SaveState {
    const isRejected = (query.data?.rejectedVersion ?? seenRejection) !== seenRejection;
    if (isRejected || hasErrorCode(mutation.error, 'SETTINGS_VERSION_CONFLICT')) return 'conflict';
    if (mutation.isError) return 'failed';
    if (isWaitingForCamera(query.data)) return 'waiting';
    return mutation.isSuccess && !isDirty ? 'applied' : 'idle';
  }

  return {
    query,
    control,
    isDirty,
    isSaving: mutation.isPending,
    saveState: getSaveState(),
    saveError: mutation.error,
    saveSettings,
    reloadSettings,
  };
}
