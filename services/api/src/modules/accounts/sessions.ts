import { DAY_MS } from '@nightdome/contracts';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { definePreparedQuery } from '../../database/prepared-queries.ts';
import { generateToken, hashToken } from '../../security/secrets.ts';
import { ignoreFullDisk } from '../media/disk-space.ts';
import { sessions, type UserRow, users } from './tables.ts';

export const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({ user: users, lastUsedAtMs: sessions.lastUsedAtMs })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.lastUsedAtMs, sql.placeholder('cutoffMs')),
      ),
    )
    .prepare(),
);

/** Returns the new session's token, of which only the hash is stored. */
export function createSession({ database, clock }: ServerContext, userId: string): string {
  const token = generateToken();
  database
    .insert(sessions)
    .values({ id: hashToken(token), userId, lastUsedAtMs: clock.getTimeMs() })
    .run();
  return token;
}

export function findSession(
  { database, clock }: ServerContext,
  token: string,
): { user: UserRow; sessionId: string } | null {
  const sessionId = hashToken(token);
  const nowMs = clock.getTimeMs();
  const session = getSessionQuery(database).get({
    sessionId,
    cutoffMs: nowMs - SESSION_IDLE_TIMEOUT_MS,
  });
  if (!session) return null;
  if (nowMs - session.lastUsedAtMs > DAY_MS) {
    ignoreFullDisk(() =>
      database
        .update(sessions)
        .set({ lastUsedAtMs: nowMs })
        .where(eq(sessions.id, sessionId))
        .run(),
    );
  }
  return { user: session.user, sessionId };
}

export function revokeSession({ database }: ServerContext, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}

export function deleteIdleSessions({ database, clock }: ServerContext): void {
  const cutoffMs = clock.getTimeMs() - SESSION_IDLE_TIMEOUT_MS;
  database.delete(sessions).where(lte(sessions.lastUsedAtMs, cutoffMs)).run();
}
