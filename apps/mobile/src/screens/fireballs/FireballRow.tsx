import type { PublicFireball } from '@nightdome/contracts';
import { radii } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatCoordinates, formatDistance, formatSpeed } from '../../format/quantities.ts';
import { UTC_RULES } from '../../format/time.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { FireballPills } from './FireballPills.tsx';
import { formatFireballTime } from './format-fireball.ts';

const THUMBNAIL_SIZE = 56;

export function FireballRow({ fireball }: { fireball: PublicFireball }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, at, status, track, startHeightKm, endHeightKm, speedKmS, contributors } = fireball;
  const imageUrl = contributors.find((contributor) => contributor.imageUrl)?.imageUrl;
  const heights = t('fireballs.row.heights', {
    start: formatDistance(startHeightKm, units),
    end: formatDistance(endHeightKm, units),
  });
  const summary = speedKmS === null ? heights : `${heights} · ${formatSpeed(speedKmS, units)}`;
  const end = track.at(-1);

  return (
    <Card onPress={() => navigation.navigate('FireballDetail', { fireballId: id })}>
      <Stack direction="row">
        {imageUrl ? (
          <CachedImage url={imageUrl} label={null} style={styles.thumbnail} />
        ) : (
          <IconTile icon="fire" tone="warning" size={THUMBNAIL_SIZE} />
        )}
        <Stack gap="xxs" isFlexible>
          <Text variant="label">{formatFireballTime(at, UTC_RULES)}</Text>
          <Text variant="caption">
            {status === 'solved' ? summary : t(`fireballs.unsolved.${status}`)}
          </Text>
          {end && <Text variant="caption">{formatCoordinates(end, 1)}</Text>}
        </Stack>
        <Icon name="chevron-right" size={18} />
      </Stack>
      <FireballPills fireball={fireball} />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
