import type { PublicCameraDetail } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { formatDateTime, formatFileStem } from '../../format/time.ts';
import { MediaViewer } from '../gallery/MediaViewer.tsx';
import type { ViewerItem } from '../gallery/viewer-items.ts';

export function PublicEventsCard({ camera }: { camera: PublicCameraDetail }): ReactNode {
  const { t } = useTranslation();
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const items = camera.events.map(({ id, type, at, imageUrl }): ViewerItem => ({
    id,
    url: imageUrl,
    thumbUrl: imageUrl,
    title: t(`events.types.${type}`),
    caption: formatDateTime(at, camera),
    fileStem: formatFileStem(type, at, camera),
  }));
  const openIndex = items.findIndex(({ id }) => id === openEventId);

  return (
    <Card title={t('publicPages.events')}>
      {items.length === 0 ? (
        <Text color="textSecondary">{t('publicPages.noEvents')}</Text>
      ) : (
        <View style={styles.grid}>
          {items.map(({ id, url, title, caption }) => (
            <Touchable key={id} onPress={() => setOpenEventId(id)} style={styles.tile}>
              <CachedImage url={url} label={null} style={styles.crop} />
              <Text variant="label">{title}</Text>
              <Text variant="caption">{caption}</Text>
            </Touchable>
          ))}
        </View>
      )}
      {openIndex >= 0 && (
        <MediaViewer
          itemCount={items.length}
          getItem={(index) => items[index]}
          index={openIndex}
          onIndexChange={(index) => setOpenEventId(items[index].id)}
          onClose={() => setOpenEventId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.33%', padding: spacing.xs },
  crop: { width: '100%', aspectRatio: 1, borderRadius: radii.control, marginBottom: spacing.xs },
});
