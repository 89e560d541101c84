import type { Units } from '@nightdome/contracts';

export const DISTANCE_UNITS = {
  metric: { symbol: 'km', lengthKm: 1 },
  imperial: { symbol: 'mi', lengthKm: 1.609344 },
} satisfies Record<Units, object>;
