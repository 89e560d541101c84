import type { Camera, VisiblePass } from '@nightdome/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Pill } from '../../components/Pill.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatCompassPoint, formatDegrees } from '../../format/quantities.ts';
import { formatTime } from '../../format/time.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { formatMagnitude, joinDetails } from './format-satellite.ts';
import { isBrightPass } from './pass-selection.ts';
import { PassSkyPath } from './PassSkyPath.tsx';

interface PassCardProps {
  camera: Camera;
  pass: VisiblePass;
  /** Shown for a pass that is imminent or in progress. */
  countdown?: string;
}

export const PassCard = memo(function PassCard({
  camera,
  pass,
  countdown,
}: PassCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { skyPath } = pass;
  const [first, last] = [skyPath[0], skyPath[skyPath.length - 1]];
  const isBright = isBrightPass(pass);
  const details = joinDetails(
    formatMagnitude(pass.mag) ?? t('satellites.passes.unknownBrightness'),
    first.isEclipsed &&
      t('satellites.passes.appears', { time: formatTime(pass.visibleStartAt, camera) }),
    last.isEclipsed &&
      t('satellites.passes.fades', { time: formatTime(pass.visibleEndAt, camera) }),
  );
  const figures = [
    {
      label: t('satellites.passes.start'),
      value: formatTime(pass.startAt, camera),
      caption: formatCompassPoint(first.azimuthDeg),
    },
    {
      label: t('satellites.passes.max'),
      value: formatTime(pass.maxAt, camera),
      caption: `${formatDegrees(pass.maxElevDeg)} ${formatCompassPoint(pass.maxAzimuthDeg)}`,
    },
    {
      label: t('satellites.passes.end'),
      value: formatTime(pass.endAt, camera),
      caption: formatCompassPoint(last.azimuthDeg),
    },
  ];

  return (
    <Card accessibilityLabel={pass.satName} style={isBright && styles.bright}>
      <Stack direction="row" gap="sm" align="flex-start">
        <Stack gap="xxs" isFlexible>
          <Text variant="cardTitle">{pass.satName}</Text>
          <Text variant="caption">{details}</Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          {isBright && (
            <Pill label={t('satellites.passes.bright')} tone="accent" icon="star-four-points" />
          )}
          {countdown !== undefined && <Pill label={countdown} tone="good" />}
        </Stack>
      </Stack>
      <Stack direction="row">
        <PassSkyPath skyPath={skyPath} />
        <Stack isFlexible>
          <Figures items={figures} columnCount={3} />
        </Stack>
      </Stack>
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({ bright: { borderColor: colors.accent } }));
