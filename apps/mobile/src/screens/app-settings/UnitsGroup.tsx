import { unitsSchema, type Units } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';

export function UnitsGroup({ units }: { units: Units }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const update = useApiMutation('updateAccount', { invalidates: ['getAccount'] });
  const selectedUnits = update.isPending ? update.variables.body.units : units;
  return (
    <>
      <Group title={t('appSettings.units')}>
        {unitsSchema.options.map((option) => (
          <ChoiceRow
            key={option}
            title={t(`appSettings.${option}`)}
            caption={t(`appSettings.${option}Caption`)}
            isSelected={option === selectedUnits}
            isDisabled={isOffline}
            onPress={() => update.mutate({ body: { units: option } })}
          />
        ))}
      </Group>
      <ErrorNotice error={update.error} />
    </>
  );
}
