import type { Camera } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { CameraStatusPill } from '../../components/CameraStatusPill.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatAge, formatTime } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { selectCamera } from '../../stores/session-store.ts';

const THUMBNAIL_SIZE = 84;

function LastImageTime({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const takenAt = camera.latestImage?.takenAt;
  return (
    <Text variant="caption">
      {takenAt
        ? t('cameras.lastImage', {
            time: formatTime(takenAt, camera),
            age: formatAge(takenAt, nowMs),
          })
        : t('cameras.noImage')}
    </Text>
  );
}

export const CameraCard = memo(function CameraCard({ camera }: { camera: Camera }) {
  const navigation = useNavigation();

  function openLiveView(): void {
    selectCamera(camera.id);
    navigation.navigate('Tabs', { screen: 'Live' });
  }

  return (
    <Card onPress={openLiveView} style={styles.card}>
      {camera.latestImage ? (
        <CachedImage url={camera.latestImage.thumbUrl} label={null} style={styles.thumbnail} />
      ) : (
        <IconTile icon="camera-iris" tone="neutral" size={THUMBNAIL_SIZE} />
      )}
      <Stack gap="xs" isFlexible>
        <Text variant="cardTitle" numberOfLines={2}>
          {camera.name}
        </Text>
        <LastImageTime camera={camera} />
        <CameraStatusPill camera={camera} />
      </Stack>
      <Icon name="chevron-right" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.panel },
});
