import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useRedLight } from '../../hooks/usePreference.ts';

export function RedLightGroup(): ReactNode {
  const { t } = useTranslation();
  const [isRedLight, setIsRedLight] = useRedLight();
  const update = useApiMutation('updateAccount');

  function changeRedLight(redLight: boolean): void {
    setIsRedLight(redLight);
    // The device's preference decides; the account only records it, so a failure is not shown.
    update.mutate({ body: { redLight } });
  }

  return (
    <Group title={t('appSettings.displayGroup')}>
      <SwitchRow
        icon="eye-outline"
        tone="danger"
        title={t('appSettings.redLight')}
        caption={t('appSettings.redLightCaption')}
        value={isRedLight}
        onValueChange={changeRedLight}
      />
    </Group>
  );
}
