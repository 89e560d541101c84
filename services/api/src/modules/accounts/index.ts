import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { createRateLimiter } from '../../http/rate-limit.ts';
import type { ServerModule } from '../../server-module.ts';
import { createSession, deleteIdleSessions, revokeSession } from './sessions.ts';
import { consumeSignInCode, deleteOldSignInCodes, sendSignInCode } from './sign-in-codes.ts';
import { deleteUser, ensureUser, serializeUser, updateUser } from './users.ts';

const CLIENT_LIMIT_WINDOW_MS = 15 * MINUTE_MS;

export function createAccountsModule(context: ServerContext): ServerModule {
  const { signInLimitPerClient } = context.config;
  return {
    middleware: {
      requestSignInCode: createRateLimiter(signInLimitPerClient, CLIENT_LIMIT_WINDOW_MS),
      verifySignInCode: createRateLimiter(2 * signInLimitPerClient, CLIENT_LIMIT_WINDOW_MS),
    },
    handlers: {
      requestSignInCode: ({ body }) => sendSignInCode(context, body.email),
      verifySignInCode({ body }) {
        consumeSignInCode(context, body.email, body.code);
        const user = ensureUser(context, body.email);
        return { token: createSession(context, user.id), user: serializeUser(user) };
      },
      revokeSession: ({ sessionId }) => revokeSession(context, sessionId),
      getAccount: ({ user }) => serializeUser(user),
      updateAccount: ({ user, body }) => serializeUser(updateUser(context, user, body)),
      deleteAccount: ({ user }) => deleteUser(context, user),
    },
    periodicTasks: [
      { name: 'delete-idle-sessions', intervalMs: HOUR_MS, run: () => deleteIdleSessions(context) },
      { name: 'delete-old-codes', intervalMs: HOUR_MS, run: () => deleteOldSignInCodes(context) },
    ],
  };
}
