import type { LocalTimeRules, SkyEventDetail } from '@nightdome/contracts';
import { radii } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { ZoomableView } from '../../components/ZoomableView.tsx';
import { EcsvExportButton } from '../fireballs/EcsvExportButton.tsx';
import { EVENT_ICONS, EVENT_TONES, summarizeEvent } from './event-appearance.ts';
import { listEventFigures } from './event-figures.ts';
import { EventReview } from './EventReview.tsx';
import { FramePositionCard } from './FramePositionCard.tsx';

interface EventDetailsProps {
  event: SkyEventDetail;
  rules: LocalTimeRules;
}

export function EventDetails({ event, rules }: EventDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, imageUrl, cropBox, fireballId, objectName, startPx, track } = event;
  const hasTrack = track.length > 1;
  return (
    <>
      <ZoomableView style={[styles.crop, { aspectRatio: cropBox.width / cropBox.height }]}>
        <CachedImage
          url={imageUrl}
          label={t('events.crop', { type: t(`events.types.${type}`) })}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
      {fireballId && (
        <Group>
          <Row
            icon={EVENT_ICONS.fireball}
            tone={EVENT_TONES.fireball}
            title={t('events.openFireball')}
            caption={t('events.openFireballCaption')}
            onPress={() => navigation.navigate('FireballDetail', { fireballId }, { pop: true })}
          />
        </Group>
      )}
      <Card title={objectName ? summarizeEvent(event) : undefined}>
        <Figures items={listEventFigures(event, rules)} />
        {startPx && !hasTrack && <Text variant="caption">{t('events.notCalibrated')}</Text>}
      </Card>
      <FramePositionCard event={event} />
      <EventReview event={event} />
      {type === 'meteor' && hasTrack && <EcsvExportButton eventId={id} />}
    </>
  );
}

const styles = StyleSheet.create({
  crop: { width: '100%', maxHeight: 420, borderRadius: radii.card },
});
