import {
  correlateObservations,
  type MeteorObservation,
  type TrajectoryResult,
} from '@nightdome/astronomy';

export interface EventObservation extends MeteorObservation {
  eventId: string;
}

export type CorrelationResult = TrajectoryResult<EventObservation>;

export const fireballTasks = { correlateObservations: correlateObservations<EventObservation> };
