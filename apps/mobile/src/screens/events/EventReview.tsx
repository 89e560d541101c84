import { eventTypeSchema, type SkyEvent } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Row } from '../../components/Row.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import type { ApiInput } from '../../services/api-client.ts';
import { EVENT_ICONS, EVENT_TONES } from './event-appearance.ts';

/** Lets the owner correct the type of `event`, dismiss it or restore it. */
export function EventReview({ event }: { event: SkyEvent }): ReactNode {
  const { t } = useTranslation();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const update = useApiMutation('updateEvent', {
    invalidates: [
      'getEvent',
      'listEvents',
      'getEventSummary',
      'listNights',
      'getNight',
      'getAccountFireball',
    ],
  });
  const isOffline = useIsOffline();
  const isDisabled = isOffline || update.isPending;

  function saveChanges(body: ApiInput<'updateEvent'>['body']): void {
    setIsChoosingType(false);
    update.mutate({ params: { id: event.id }, body });
  }

  return (
    <>
      <ErrorNotice error={update.error} />
      {event.isDismissed ? (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          title={t('events.review.dismissedTitle')}
          message={t('events.review.dismissedMessage')}
          action={
            isOffline
              ? undefined
              : {
                  label: t('events.review.restore'),
                  onPress: () => saveChanges({ isDismissed: false }),
                }
          }
        />
      ) : (
        <Group title={t('events.review.title')}>
          <Row
            icon="tag-edit-outline"
            title={t('events.review.correct')}
            value={t(`events.types.${event.type}`)}
            isDisabled={isDisabled}
            onPress={() => setIsChoosingType(true)}
          />
          <Row
            icon="eye-off-outline"
            tone="neutral"
            title={t('events.review.dismiss')}
            caption={t('events.review.dismissCaption')}
            isDisabled={isDisabled}
            onPress={() => saveChanges({ isDismissed: true })}
          />
        </Group>
      )}
      <Dialog
        isVisible={isChoosingType}
        icon="tag-edit-outline"
        title={t('events.review.correct')}
        message={t('events.review.correctMessage')}
        onClose={() => setIsChoosingType(false)}
      >
        <Group>
          {eventTypeSchema.options.map((type) => (
            <ChoiceRow
              key={type}
              icon={EVENT_ICONS[type]}
              tone={EVENT_TONES[type]}
              title={t(`events.types.${type}`)}
              isSelected={type === event.type}
              onPress={() => saveChanges({ type })}
            />
          ))}
        </Group>
      </Dialog>
    </>
  );
}
