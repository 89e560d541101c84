import { ApiError, type CameraChanges } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { encryptSecret, generateId } from '../../security/secrets.ts';
import { findTimeZone } from '../sites/local-time.ts';
import { startPolling, validateSource } from '../sources/connect-source.ts';
import { getActiveCamera, updateCameraRow } from './camera-queries.ts';
import type { CameraRow } from './tables.ts';

const ADDRESS_FIELDS = ['imageUrl', 'baseUrl', 'certificateFingerprint'] as const;
const MAX_SLUG_NAME_LENGTH = 40;

/** The ASCII words of `name` with a random suffix, which keeps equal names apart. */
function generateSlug(name: string): string {
  const asciiName = name
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  const words = asciiName.slice(0, MAX_SLUG_NAME_LENGTH).match(/[a-z0-9]+/g) ?? [];
  return [...words, generateId().slice(0, 8)].join('-');
}

function assertApplicableChanges(camera: CameraRow, changes: CameraChanges): void {
  if (
    (changes.imageUrl && camera.kind !== 'typeB') ||
    ((changes.baseUrl || changes.apiKey) && camera.kind !== 'typeA')
  ) {
    throw new ApiError(
      'CAMERA_KIND_UNSUPPORTED',
      `imageUrl applies to typeB, and baseUrl and apiKey to typeA; this camera's kind is ${camera.kind}`,
    );
  }
  const removedField = ADDRESS_FIELDS.find((key) => changes[key] === null && camera[key] !== null);
  if (removedField)
    throw new ApiError('VALIDATION_FAILED', `${removedField} can be replaced but not set to null`);
}

/**
 * An unchanged address among other fields is not fetched, so that those can be changed while the
 * camera is unreachable. Sent alone, it is fetched again, which reveals a renewed certificate.
 */
function requiresValidation(camera: CameraRow, changes: CameraChanges): boolean {
  const fields = ADDRESS_FIELDS.filter((key) => changes[key]);
  const isAddressOnly = fields.length === Object.keys(changes).length;
  return fields.some((key) => isAddressOnly || changes[key] !== camera[key]);
}

export async function updateCamera(
  context: ServerContext,
  camera: CameraRow,
  { apiKey, ...changes }: CameraChanges,
): Promise<CameraRow> {
  assertApplicableChanges(camera, { ...changes, apiKey });
  const firstImage =
    requiresValidation(camera, changes) &&
    (await validateSource(context, { ...camera, ...changes }));

  const updatedCamera = runTransaction(context.database, () => {
    const previous = getActiveCamera(context, camera.id);
    const merged = { ...previous, ...changes };
    const current = updateCameraRow(context, camera.id, {
      ...changes,
      ...(apiKey && { encryptedApiKey: encryptSecret(context.config.secretKey, apiKey) }),
      timeZone: findTimeZone(merged),
      slug: merged.slug ?? (merged.publicPage ? generateSlug(merged.name) : null),
    });
    context.events.emit('cameraUpdated', { camera: current, previous });
    return current;
  });
  if (firstImage) await startPolling(context, updatedCamera, firstImage);
  return getActiveCamera(context, camera.id);
}
