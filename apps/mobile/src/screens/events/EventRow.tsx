import type { LocalTimeRules, SkyEvent } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatDateTime } from '../../format/time.ts';
import { EVENT_ICONS, EVENT_TONES, getEventKind, summarizeEvent } from './event-appearance.ts';

const CROP_SIZE = 72;

interface EventRowProps {
  event: SkyEvent;
  rules: LocalTimeRules;
}

export const EventRow = memo(function EventRow({ event, rules }: EventRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, fireballId, imageUrl, at } = event;
  const kind = getEventKind(event);
  const summary = summarizeEvent(event);

  function openDetail(): void {
    if (fireballId) navigation.navigate('FireballDetail', { fireballId });
    else navigation.navigate('EventDetail', { eventId });
  }

  return (
    <Card onPress={openDetail} style={styles.card}>
      <CachedImage url={imageUrl} label={null} style={styles.crop} />
      <Stack gap="xxs" isFlexible>
        <Stack direction="row" gap="sm">
          <Icon name={EVENT_ICONS[kind]} size={18} color={EVENT_TONES[kind]} />
          <Text variant="cardTitle">{t(`events.types.${kind}`)}</Text>
        </Stack>
        {summary !== '' && <Text>{summary}</Text>}
        <Text variant="caption">{formatDateTime(at, rules)}</Text>
      </Stack>
      <Icon name="chevron-right" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  crop: { width: CROP_SIZE, height: CROP_SIZE, borderRadius: radii.control },
});
