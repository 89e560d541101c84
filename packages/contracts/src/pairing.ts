import { z } from 'zod';
import type { RouteTable } from './route.ts';

export const deviceIdSchema = z.string().trim().min(1).max(64);

export const pairingRoutes = {} as const satisfies RouteTable;
