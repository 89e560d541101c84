import { ApiError, type RouteDefinition } from '@nightdome/contracts';
import type { Request } from 'express';
import type { ServerContext } from '../context.ts';
import { findSession } from '../modules/accounts/sessions.ts';
import type { UserRow } from '../modules/accounts/tables.ts';
import { findCameraByDeviceToken, getOwnedCamera } from '../modules/cameras/camera-queries.ts';
import type { CameraRow } from '../modules/cameras/tables.ts';

export interface Principal {
  user?: UserRow;
  sessionId?: string;
  camera?: CameraRow;
}

export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Checks the credential that `route` requires, and the ownership of a camera in its path. */
export function authenticateRequest(
  context: ServerContext,
  route: RouteDefinition,
  request: Request,
): Principal {
  if (route.access === 'visitor' || route.access === 'signature') return {};
  const token = getBearerToken(request);
  if (route.access === 'device') {
    const camera = findCameraByDeviceToken(context, token);
    if (!camera) throw new ApiError('UNAUTHENTICATED', 'The device token is missing or revoked');
    return { camera };
  }
  const session = findSession(context, token);
  if (!session) throw new ApiError('UNAUTHENTICATED', 'The session token is missing or revoked');
  if (!route.path.startsWith('/cameras/:id')) return session;
  return { ...session, camera: getOwnedCamera(context, session.user, String(request.params.id)) };
}
