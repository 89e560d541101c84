import type { Camera, ReadingSeries } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatPeriod } from './format-period.ts';

interface PeriodStepperProps {
  camera: Camera;
  series: ReadingSeries;
  /** `series` is still the previous period's. */
  isLoading: boolean;
  onSelectDate: (date: string) => void;
}

/** Steps over periods without readings. */
export function PeriodStepper({
  camera,
  series,
  isLoading,
  onSelectDate,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { previousDate, nextDate } = series;
  return (
    <Stack direction="row">
      <IconButton
        icon="chevron-left"
        label={t('readings.earlier')}
        isDisabled={!previousDate}
        onPress={() => previousDate && onSelectDate(previousDate)}
      />
      <Stack isFlexible aria-live="polite">
        <Text variant="cardTitle" isCentered>
          {isLoading ? t('common.loading') : formatPeriod(series, camera)}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-right"
        label={t('readings.later')}
        isDisabled={!nextDate}
        onPress={() => nextDate && onSelectDate(nextDate)}
      />
    </Stack>
  );
}
