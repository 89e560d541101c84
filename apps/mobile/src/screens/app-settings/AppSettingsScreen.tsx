import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { NotificationPreferences } from '../events/NotificationPreferences.tsx';
import { AccountGroup } from './AccountGroup.tsx';
import { RedLightGroup } from './RedLightGroup.tsx';
import { SessionGroup } from './SessionGroup.tsx';
import { UnitsGroup } from './UnitsGroup.tsx';

export function AppSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useApiQuery('getAccount', {});
  return (
    <Screen title={t('appSettings.title')}>
      <RedLightGroup />
      <QueryView query={account}>
        {(user) => (
          <>
            <UnitsGroup units={user.units} />
            <NotificationPreferences />
            <AccountGroup user={user} />
          </>
        )}
      </QueryView>
      <SessionGroup />
    </Screen>
  );
}
