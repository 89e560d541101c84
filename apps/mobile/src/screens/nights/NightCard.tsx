import { KEOGRAM_THUMBNAIL_SIZE, type LocalTimeRules, type Night } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Pill } from '../../components/Pill.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber, formatPercent } from '../../format/quantities.ts';
import { formatNightDate } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { EVENT_ICONS, EVENT_TONES } from '../events/event-appearance.ts';
import { describeMissingProducts } from './night-status.ts';

interface NightCardProps {
  night: Night;
  rules: LocalTimeRules;
}

function KeogramPlaceholder({ night, rules }: NightCardProps): ReactNode {
  const styles = useStyles();
  const { icon, title } = describeMissingProducts(night, rules, useNowMs());
  return (
    <Stack direction="row" gap="sm" justify="center" style={[styles.keogram, styles.placeholder]}>
      <Icon name={icon} />
      <Text color="textSecondary" style={styles.shrinkable}>
        {title}
      </Text>
    </Stack>
  );
}

export function NightCard({ night, rules }: NightCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { keogramThumbUrl, imageCount, meteorCount, coveragePct } = night;
  const details: string[] = [
    t('nights.imageCount', { count: imageCount, formattedCount: formatNumber(imageCount) }),
  ];
  if (coveragePct !== null)
    details.push(t('nights.coverage', { percent: formatPercent(coveragePct) }));

  return (
    <Card
      onPress={() => navigation.navigate('NightDetail', { nightId: night.id })}
      style={styles.card}
    >
      {keogramThumbUrl ? (
        <CachedImage url={keogramThumbUrl} label={null} style={styles.keogram} />
      ) : (
        <KeogramPlaceholder night={night} rules={rules} />
      )}
      <Stack direction="row" gap="sm" justify="space-between" isWrapping style={styles.summary}>
        <Stack gap="xxs">
          <Text variant="cardTitle">{formatNightDate(night.date)}</Text>
          <Text variant="caption">{details.join(' · ')}</Text>
        </Stack>
        <Stack direction="row" gap="xs" isWrapping style={styles.shrinkable}>
          {night.isInProgress && keogramThumbUrl !== null && (
            <Pill icon="progress-clock" label={t('nights.inProgress')} />
          )}
          {meteorCount > 0 && (
            <Pill
              tone={EVENT_TONES.meteor}
              icon={EVENT_ICONS.meteor}
              label={t('nights.meteorCount', { count: meteorCount })}
            />
          )}
          {night.hasAurora && (
            <Pill tone={EVENT_TONES.aurora} icon={EVENT_ICONS.aurora} label={t('nights.aurora')} />
          )}
          {night.timelapseFailure !== null && (
            <Pill tone="warning" label={t('nights.noTimelapse')} />
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: spacing.sm, gap: spacing.xs },
  keogram: {
    aspectRatio: KEOGRAM_THUMBNAIL_SIZE.width / KEOGRAM_THUMBNAIL_SIZE.height,
    borderRadius: radii.tile,
  },
  placeholder: { paddingHorizontal: spacing.md, backgroundColor: colors.surfaceInset },
  shrinkable: { flexShrink: 1 },
  summary: { padding: spacing.sm },
}));
