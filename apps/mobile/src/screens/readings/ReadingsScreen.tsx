import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';

export function ReadingsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('readings.title')} />;
}
