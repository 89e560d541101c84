import type { WeatherVerdict } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber, formatPercent } from '../../format/quantities.ts';
import { formatNightDate, formatTime } from '../../format/time.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { NightFigures } from './NightFigures.tsx';
import { VERDICT_APPEARANCES, type WeatherSectionProps } from './weather-display.ts';

function BestWindow({ camera, weather: { bestWindow } }: WeatherSectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack direction="row" accessible style={styles.panel}>
      <Icon name="telescope" size={24} color={bestWindow ? 'accent' : 'textSecondary'} />
      <Stack gap="none" isFlexible>
        <Text variant="caption">{t('weather.bestWindow')}</Text>
        <Text variant="barTitle">
          {bestWindow
            ? `${formatTime(bestWindow.startAt, camera)} – ${formatTime(bestWindow.endAt, camera)}`
            : t('weather.noWindow')}
        </Text>
      </Stack>
      {bestWindow && (
        <Stack gap="xxs" align="flex-end">
          <Text variant="caption">
            {t('weather.cloudAmount', { cloud: formatPercent(bestWindow.cloudPct) })}
          </Text>
          <Text variant="caption">
            {t(bestWindow.isMoonless ? 'weather.moonless' : 'weather.moonlit')}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

export function VerdictCard({
  verdict,
  ...props
}: WeatherSectionProps & { verdict: WeatherVerdict }): ReactNode {
  const { t } = useTranslation();
  const { date, meanCloudPct, uncertaintyPct, bestWindow } = props.weather;
  const advice = bestWindow || verdict === 'poor' ? verdict : 'clearPartOver';
  const { icon, tone } = VERDICT_APPEARANCES[verdict];
  return (
    <Card accessibilityLabel={t('weather.tonight')}>
      <Stack direction="row">
        <Stack gap="none" isFlexible>
          <Text variant="caption">{formatNightDate(date)}</Text>
          <Text variant="display" color={tone} isHeading>
            {t(`weather.verdicts.${verdict}`)}
          </Text>
        </Stack>
        <IconTile icon={icon} tone={tone} size={60} />
      </Stack>
      <Stack gap="xxs">
        <Text variant="cardTitle">{t(`weather.advice.${advice}`)}</Text>
        <Text color="textSecondary">
          {t('weather.meanCloud', {
            cloud: formatPercent(meanCloudPct),
            uncertainty: formatNumber(uncertaintyPct),
          })}
        </Text>
      </Stack>
      <BestWindow {...props} />
      <NightFigures {...props} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surfaceInset },
}));
