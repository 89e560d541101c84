import { formatEcsv, formatEcsvFileName } from '@nightdome/astronomy';
import { ApiError } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { UserRow } from '../accounts/tables.ts';
import { getOwnedEvent } from '../events/event-queries.ts';
import { convertEventToObservation, findContribution } from './contributions.ts';
import { getCalibrationRmsDeg } from './network-membership.ts';

/** One of the user's events as a Global Fireball Exchange file. */
export function exportEventEcsv(
  context: ServerContext,
  user: UserRow,
  eventId: string,
): { fileName: string; text: string } {
  const { event, camera } = getOwnedEvent(context, user, eventId);
  if (event.track.length < 2) {
    throw new ApiError('EVENT_HAS_NO_TRACK', 'The event is not a streak from a calibrated camera');
  }

  const admitted = findContribution(context, eventId)?.observation;
  const observation = convertEventToObservation(
    event,
    admitted?.site ?? camera,
    admitted?.calibrationRmsDeg ?? getCalibrationRmsDeg(context, camera),
  );
  return { fileName: formatEcsvFileName(observation), text: formatEcsv(observation) };
}
