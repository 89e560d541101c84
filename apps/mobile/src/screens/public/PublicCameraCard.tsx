import type { PublicCamera } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { CameraStatusPill } from '../../components/CameraStatusPill.tsx';
import { Card } from '../../components/Card.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatCoordinates, formatNumber } from '../../format/quantities.ts';

export function PublicCameraCard({ camera }: { camera: PublicCamera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('PublicCamera', { slug: camera.slug })}
      style={styles.card}
    >
      <CachedImage
        url={camera.latestImage?.thumbUrl ?? null}
        label={null}
        style={styles.thumbnail}
      />
      <Stack gap="xs" style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {camera.name}
        </Text>
        <Text variant="caption">{formatCoordinates(camera, 1)}</Text>
        {camera.skyBrightness !== null && (
          <Text variant="caption">
            {t('publicPages.skyBrightness', { value: formatNumber(camera.skyBrightness, 1) })}
          </Text>
        )}
        <CameraStatusPill camera={camera} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  thumbnail: { width: '100%', aspectRatio: 1 },
  details: { padding: spacing.md },
});
