import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Expected an email address');

/** Pasted codes often contain spaces or a hyphen. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`);

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: nameSchema,
  createdAt: timestampSchema,
  redLight: z.boolean(),
  units: unitsSchema,
  pushToken: z.string().max(256).nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'visitor',
    summary: 'Email a sign-in code',
    body: z.object({ email: emailSchema }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'visitor',
    summary: 'Exchange a sign-in code for a session token',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/auth/session',
    access: 'user',
    summary: 'Revoke the session token of this request',
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    access: 'user',
    summary: 'The signed-in user',
    response: userSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'user',
    summary: 'Change the display name or preferences',
    body: userSchema.pick({ displayName: true, redLight: true, units: true }).partial(),
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'user',
    summary: 'Delete the account with its cameras, images, readings and tokens',
  },
} as const satisfies RouteTable;
