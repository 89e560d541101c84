import type { MeteoroidOrbit } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Text } from '../../components/Text.tsx';
import { formatWithSigma } from './format-fireball.ts';
import { OrbitDiagram } from './OrbitDiagram.tsx';

const ELEMENTS = [
  { name: 'semiMajorAxisAu', unit: ' AU', maxDigitCount: 2 },
  { name: 'eccentricity', unit: '', maxDigitCount: 3 },
  { name: 'perihelionAu', unit: ' AU', maxDigitCount: 3 },
  { name: 'inclinationDeg', unit: '°', maxDigitCount: 2 },
  { name: 'argumentOfPerihelionDeg', unit: '°', maxDigitCount: 2 },
  { name: 'ascendingNodeDeg', unit: '°', maxDigitCount: 2 },
] as const;

export function OrbitCard({
  orbit,
  sigmas,
}: Record<'orbit' | 'sigmas', MeteoroidOrbit>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('fireballs.orbit.title')}>
      <OrbitDiagram orbit={orbit} />
      <Figures
        items={ELEMENTS.map(({ name, unit, maxDigitCount }) => ({
          label: t(`fireballs.orbit.${name}`),
          value: formatWithSigma(orbit[name], sigmas[name], maxDigitCount) + unit,
        }))}
      />
      {orbit.eccentricity >= 1 && <Text variant="caption">{t('fireballs.orbit.open')}</Text>}
    </Card>
  );
}
