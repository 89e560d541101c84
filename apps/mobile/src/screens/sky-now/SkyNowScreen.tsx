import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';

export function SkyNowScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('skyNow.title')} />;
}
