import { formatTimestamp, MAX_NAME_LENGTH, type User } from '@nightdome/contracts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { generateId } from '../../security/secrets.ts';
import { listOwnedCameras } from '../cameras/camera-queries.ts';
import { deleteCamera, waitForCameraPurge } from '../cameras/delete-camera.ts';
import { type UserRow, users } from './tables.ts';

/** The user with `email`, created at the first sign-in. */
export function ensureUser({ database, clock }: ServerContext, email: string): UserRow {
  const displayName = email.split('@')[0].slice(0, MAX_NAME_LENGTH);
  return database
    .insert(users)
    .values({ id: generateId(), email, displayName, createdAtMs: clock.getTimeMs() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .get();
}

export function updateUser(
  { database }: ServerContext,
  user: UserRow,
  changes: Partial<UserRow>,
): UserRow {
  if (Object.keys(changes).length === 0) return user;
  return database.update(users).set(changes).where(eq(users.id, user.id)).returning().get();
}

/** Access ends in one transaction; durable jobs then remove the cameras' rows and files. */
export async function deleteUser(context: ServerContext, user: UserRow): Promise<void> {
  const ownedCameras = listOwnedCameras(context, user.id);
  runTransaction(context.database, () => {
    for (const camera of ownedCameras) deleteCamera(context, camera);
    context.database.delete(users).where(eq(users.id, user.id)).run();
  });
  await waitForCameraPurge(context, ownedCameras);
}

export function serializeUser({ createdAtMs, ...user }: UserRow): User {
  return { ...user, createdAt: formatTimestamp(createdAtMs) };
}
