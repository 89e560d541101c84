import type { LensModel, SkyNow } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { Group } from '../../components/Group.tsx';
import { Pill } from '../../components/Pill.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import {
  formatAzimuth,
  formatCompassPoint,
  formatDegrees,
  formatPercent,
} from '../../format/quantities.ts';
import { formatAge } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { t } from '../../i18n/index.ts';

const FLAT_TONES = { waiting: 'neutral', learning: 'accent', active: 'good' } as const;

function describeOrientation(lens: LensModel): string {
  return t(`skyNow.calibration.${lens.isMirrored ? 'mirroredCaption' : 'orientationCaption'}`, {
    direction: formatCompassPoint(lens.azimuthOffsetDeg),
    tilt: formatDegrees(Math.hypot(lens.tiltEastDeg, lens.tiltNorthDeg), 1),
  });
}

export function CalibrationGroup({ skyNow }: { skyNow: SkyNow }): ReactNode {
  const nowMs = useNowMs();
  const { calibration, azimuthOffsetDeg, flatField } = skyNow;
  return (
    <Group title={t('skyNow.calibration.title')}>
      <Row
        icon="compass-outline"
        tone="violet"
        title={t('skyNow.calibration.orientation')}
        caption={
          calibration ? describeOrientation(calibration.lens) : t('skyNow.calibration.waiting')
        }
        trailing={<Text variant="cardTitle">{formatAzimuth(azimuthOffsetDeg)}</Text>}
      />
      {calibration && (
        <Row
          icon="vector-polyline"
          tone="violet"
          title={t('skyNow.calibration.fit')}
          caption={t('skyNow.calibration.fitCaption', {
            starCount: calibration.matchedStarCount,
            age: formatAge(calibration.solvedAt, nowMs),
          })}
          trailing={
            <Text variant="cardTitle">
              {t('skyNow.calibration.fitValue', { error: formatDegrees(calibration.rmsDeg, 2) })}
            </Text>
          }
        />
      )}
      <Row
        icon="circle-opacity"
        tone="violet"
        title={t('skyNow.flat.title')}
        caption={t(`skyNow.flat.${flatField.state}`, {
          progress: formatPercent(flatField.progressPct),
          falloff: formatPercent(flatField.edgeFalloffPct),
        })}
        trailing={
          <Pill
            label={t(`skyNow.flat.states.${flatField.state}`)}
            tone={FLAT_TONES[flatField.state]}
          />
        }
      />
    </Group>
  );
}
