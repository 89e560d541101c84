import type { WifiCredentials } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { ChipRow } from '../../components/ChipRow.tsx';
import { Field } from '../../components/Field.tsx';
import { Text } from '../../components/Text.tsx';
import { VERBATIM_INPUT_PROPS } from '../../components/TextField.tsx';

const MAX_SUGGESTION_COUNT = 8;

export interface WifiFieldsProps {
  suggestedSsids: string[];
  onSubmit: () => void;
}

/** Edits `ssid` and `password` of the surrounding `FormProvider`. */
export function WifiFields({ suggestedSsids, onSubmit }: WifiFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<WifiCredentials>();
  const [ssid, password] = useWatch({ control, name: ['ssid', 'password'] });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  // Keyboards append a space after a suggestion, but an outer space can also be part of the value.
  const getSpaceWarning = (text: string): string | undefined =>
    text === text.trim() ? undefined : t('pairing.details.outerSpace');

  return (
    <Card title={t('pairing.details.wifi')}>
      <Field
        control={control}
        name="ssid"
        label={t('pairing.details.ssid')}
        hint={getSpaceWarning(ssid)}
        autoComplete="off"
        {...VERBATIM_INPUT_PROPS}
      />
      {suggestedSsids.length > 0 && (
        <>
          <Text variant="caption">{t('pairing.details.networksInRange')}</Text>
          <ChipRow>
            {suggestedSsids.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
              <Chip
                key={suggestion}
                icon="wifi"
                label={suggestion}
                isSelected={suggestion === ssid}
                onPress={() => setValue('ssid', suggestion, { shouldValidate: true })}
              />
            ))}
          </ChipRow>
        </>
      )}
      <Field
        control={control}
        name="password"
        label={t('pairing.details.password')}
        hint={getSpaceWarning(password) ?? t('pairing.details.passwordHint')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="off"
        onSubmitEditing={onSubmit}
        {...VERBATIM_INPUT_PROPS}
      />
      <ChipRow>
        <Chip
          icon="eye-outline"
          label={t('pairing.details.showPassword')}
          isSelected={isPasswordVisible}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      </ChipRow>
    </Card>
  );
}
