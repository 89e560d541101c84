import { zodResolver } from '@hookform/resolvers/zod';
import {
  LABEL_FIELD_LENGTHS,
  type LabelField,
  type PairingLabel,
  parseLabelField,
} from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Field } from '../../components/Field.tsx';
import { type FieldSchema, rejectField } from '../../forms/field-schemas.ts';
import { t } from '../../i18n/index.ts';

function createLabelFieldSchema(field: LabelField): FieldSchema<string> {
  return z.string().transform((text, context) => {
    const result = parseLabelField(text, field);
    if (result.isValid) return result.value;
    return rejectField(
      context,
      t(`pairing.label.${result.failure}`, { length: LABEL_FIELD_LENGTHS[field] }),
    );
  });
}

const labelFormSchema = z.object({
  deviceId: createLabelFieldSchema('deviceId'),
  pairingCode: createLabelFieldSchema('pairingCode'),
});

export interface LabelFormProps {
  initialDeviceId: string;
  onLabel: (label: PairingLabel) => void;
}

export function LabelForm({ initialDeviceId, onLabel }: LabelFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { deviceId: initialDeviceId, pairingCode: '' },
  });
  const submitForm = handleSubmit(onLabel);
  return (
    <Card title={t('pairing.label.title')}>
      {labelFormSchema.keyof().options.map((field) => (
        <Field
          key={field}
          control={control}
          name={field}
          label={t(`pairing.label.${field}`)}
          hint={t('pairing.label.hint', { length: LABEL_FIELD_LENGTHS[field] })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
      ))}
      <Button label={t('pairing.label.submit')} onPress={submitForm} />
    </Card>
  );
}
