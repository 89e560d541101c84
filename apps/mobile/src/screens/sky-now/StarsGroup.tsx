import type { SkyNow } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber, MISSING_VALUE } from '../../format/quantities.ts';
import { getSharpnessGrade } from './sky-grades.ts';
import { explainMissingValue } from './sky-now-text.ts';

export function StarsGroup({ skyNow }: { skyNow: SkyNow }): ReactNode {
  const { t } = useTranslation();
  const { starCount, starFwhmPx } = skyNow;
  const missingReason = explainMissingValue(skyNow);
  const countCaption = t(starCount === 0 ? 'skyNow.stars.none' : 'skyNow.stars.countCaption');
  const size =
    starFwhmPx === null
      ? MISSING_VALUE
      : t('skyNow.stars.sizeValue', { size: formatNumber(starFwhmPx, 1) });
  return (
    <Group title={t('skyNow.stars.title')}>
      <Row
        icon="star-four-points-outline"
        title={t('skyNow.stars.count')}
        caption={starCount === null ? missingReason : countCaption}
        trailing={<Text variant="cardTitle">{formatNumber(starCount)}</Text>}
      />
      <Row
        icon="image-filter-center-focus"
        title={t('skyNow.stars.size')}
        caption={
          starFwhmPx === null
            ? missingReason
            : t(`skyNow.stars.grades.${getSharpnessGrade(starFwhmPx)}`)
        }
        trailing={<Text variant="cardTitle">{size}</Text>}
      />
    </Group>
  );
}
