import { type CameraKind, detectionTogglesSchema } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Field } from '../../components/Field.tsx';
import { Group } from '../../components/Group.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { EVENT_ICONS, EVENT_TONES } from '../events/event-appearance.ts';
import type { SettingsControl } from './useSettingsEditor.ts';

const CAPTURE_FIELDS = ['maxExposureMs', 'gain', 'dayNightThresholdLux'] as const;
const DETECTED_TYPES = {
  detectMeteors: 'meteor',
  detectAurora: 'aurora',
  detectLightning: 'lightning',
} as const;

export interface SettingsFieldsProps {
  kind: CameraKind;
  control: SettingsControl;
  isDisabled: boolean;
}

/** Type A and Type B cameras expose by themselves, so they have only the detection switches. */
export function SettingsFields({ kind, control, isDisabled }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {kind === 'own' && (
        <Card title={t('cameraSettings.capture.title')}>
          {CAPTURE_FIELDS.map((name) => (
            <Field
              key={name}
              control={control}
              name={name}
              label={t(`cameraSettings.capture.${name}.label`)}
              hint={t(`cameraSettings.capture.${name}.hint`)}
              suffix={t(`cameraSettings.capture.${name}.unit`)}
              inputMode="decimal"
              editable={!isDisabled}
            />
          ))}
        </Card>
      )}
      <Group
        title={t('cameraSettings.detection.title')}
        footer={t('cameraSettings.detection.footer')}
      >
        {detectionTogglesSchema.keyof().options.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                icon={EVENT_ICONS[DETECTED_TYPES[name]]}
                tone={EVENT_TONES[DETECTED_TYPES[name]]}
                title={t(`cameraSettings.detection.${name}`)}
                value={field.value}
                onValueChange={field.onChange}
                isDisabled={isDisabled}
              />
            )}
          />
        ))}
      </Group>
    </>
  );
}
