import type { Camera, SkyNow } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { SKY_BRIGHTNESS_UNIT } from '../readings/metric-display.ts';
import { BORTLE_CLASSES, type BortleClass, getBortleClass } from './sky-grades.ts';
import { explainMissingValue, findBrightnessInfluence } from './sky-now-text.ts';

function BortleScale({ value }: { value: BortleClass }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('skyNow.brightness.scaleLabel', { label: value })}
      direction="row"
      gap="xs"
    >
      {BORTLE_CLASSES.map((label) => (
        <View key={label} style={[styles.step, label === value && styles.currentStep]}>
          <Text variant="micro" color={label === value ? 'onAccent' : 'textSecondary'}>
            {label}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

export function BrightnessCard({ camera, skyNow }: { camera: Camera; skyNow: SkyNow }): ReactNode {
  const { t } = useTranslation();
  const title = t('skyNow.brightness.title');
  if (skyNow.skyBrightness === null) {
    return (
      <Card title={title} accessibilityLabel={title}>
        <Text color="textSecondary">{explainMissingValue(skyNow)}</Text>
      </Card>
    );
  }
  const label = getBortleClass(skyNow.skyBrightness);
  const influence = findBrightnessInfluence(skyNow, camera);
  return (
    <Card title={title} accessibilityLabel={title}>
      <Stack direction="row" gap="sm" align="baseline" isWrapping>
        <Text variant="display">{formatNumber(skyNow.skyBrightness, 2)}</Text>
        <Text variant="label" color="textSecondary">
          {SKY_BRIGHTNESS_UNIT}
        </Text>
      </Stack>
      <BortleScale value={label} />
      <Stack gap="xxs">
        <Text variant="label">
          {influence
            ? t('skyNow.brightness.comparedClass', { label })
            : t('skyNow.brightness.bortleClass', {
                label,
                description: t(`skyNow.brightness.classes.${label}`),
              })}
        </Text>
        <Text variant="caption">
          {influence
            ? t(`skyNow.brightness.influences.${influence}`)
            : t('skyNow.brightness.explanation')}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.tones.neutral.background,
  },
  currentStep: { backgroundColor: colors.accent },
}));
