import { UNKNOWN_WIND_MARGIN_KM } from '@nightdome/astronomy';
import type { PublicFireball } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatCoordinates, formatDistance } from '../../format/quantities.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { type ExportedFile, FileExportButton } from '../../components/FileExportButton.tsx';
import { formatMass } from './format-fireball.ts';

function createGeoJsonFile({ at, fallArea, fallLine }: PublicFireball): ExportedFile {
  const features = [
    { type: 'Feature', properties: { at }, geometry: fallArea },
    ...fallLine.map(({ massKg, lat, lon }) => ({
      type: 'Feature',
      properties: { name: formatMass(massKg), massKg },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  ];
  return {
    text: JSON.stringify({ type: 'FeatureCollection', features }),
    fileName: `fall-area-${at.slice(0, 10)}.geojson`,
    mimeType: 'application/geo+json',
  };
}

export function FallCard({ fireball }: { fireball: PublicFireball }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'fireballs.fall' });
  const windNote = t('unknownWind', {
    distance: formatDistance(UNKNOWN_WIND_MARGIN_KM, useUnits()),
  });
  return (
    <Card title={t('title')}>
      <Text color="textSecondary">
        {fireball.isWindKnown ? t('note') : `${t('note')} ${windNote}`}
      </Text>
      <Stack gap="sm">
        {fireball.fallLine.map((impact) => (
          <Stack key={impact.massKg} direction="row" justify="space-between">
            <Text variant="label">{formatMass(impact.massKg)}</Text>
            <Text selectable>{formatCoordinates(impact)}</Text>
          </Stack>
        ))}
      </Stack>
      <FileExportButton label={t('export')} createFile={() => createGeoJsonFile(fireball)} />
    </Card>
  );
}
