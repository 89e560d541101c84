import type { Night } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNightDate } from '../../format/time.ts';
import { MediaViewer } from '../gallery/MediaViewer.tsx';
import type { ViewerItem } from '../gallery/viewer-items.ts';

/** The star trails and the keogram, which open in the viewer. */
export function NightProducts({ night }: { night: Night }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const items = [
    {
      id: 'startrails',
      title: t('nights.starTrails'),
      url: night.startrailsUrl,
      thumbUrl: night.startrailsThumbUrl,
    },
    {
      id: 'keogram',
      title: t('nights.keogram'),
      url: night.keogramUrl,
      thumbUrl: night.keogramThumbUrl,
    },
  ].flatMap(({ id, title, url, thumbUrl }): ViewerItem[] =>
    url && thumbUrl
      ? [
          {
            id,
            title,
            url,
            thumbUrl,
            caption: formatNightDate(night.date),
            fileStem: `${id}-${night.date}`,
          },
        ]
      : [],
  );

  return (
    <Stack direction="row">
      {items.map(({ id, title, thumbUrl }, index) => (
        <Card key={id} onPress={() => setOpenIndex(index)} style={styles.card}>
          <CachedImage url={thumbUrl} label={null} style={styles.preview} />
          <Text variant="label" isCentered>
            {title}
          </Text>
        </Card>
      ))}
      {openIndex !== null && (
        <MediaViewer
          itemCount={items.length}
          getItem={(index) => items[index]}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.sm, gap: spacing.sm },
  preview: { aspectRatio: 4 / 3, borderRadius: radii.tile },
});
