export { createAtmosphere, type WindLevel } from './atmosphere.ts';
export { correlateObservations } from './correlate-observations.ts';
export {
  getAreaToMassM2Kg,
  simulateDarkFlight,
  type TerminalState,
  TYPICAL_STONE,
} from './dark-flight.ts';
export { parseEcsv } from './ecsv-reader.ts';
export { formatEcsv, formatEcsvFileName } from './ecsv-writer.ts';
export { MAX_FALL_END_HEIGHT_KM, predictFall, UNKNOWN_WIND_MARGIN_KM } from './fall-area.ts';
export type { MeteorObservation } from './observation.ts';
export { solveTrajectory, type TrajectoryResult } from './solve-trajectory.ts';
export { MAX_TABLE_TEXT_LENGTH } from './text-table.ts';
export { parseWindProfile } from './wind-profile.ts';
