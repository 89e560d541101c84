import {
  ApiError,
  DEFAULT_SETTING_VALUES,
  INITIAL_SETTINGS_VERSION,
  type SettingsChanges,
  type SettingsReport,
  type SettingsRequest,
} from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { defineRowQueries } from '../../database/prepared-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { cameraSettings, type CameraSettingsRow } from './tables.ts';

const settingsRows = defineRowQueries(cameraSettings, cameraSettings.cameraId);

/** A setting that was added after the row was written takes its default. */
export function getSettings({ database }: ServerContext, cameraId: string): CameraSettingsRow {
  const row = settingsRows.findRow(database, cameraId);
  return {
    cameraId,
    version: INITIAL_SETTINGS_VERSION,
    acknowledgedVersion: INITIAL_SETTINGS_VERSION,
    rejectedVersion: null,
    ...row,
    values: { ...DEFAULT_SETTING_VALUES, ...row?.values },
  };
}

export function findPendingRequest(
  context: ServerContext,
  cameraId: string,
): SettingsRequest | null {
  const { version, acknowledgedVersion, values } = getSettings(context, cameraId);
  return version > acknowledgedVersion
    ? { version, baseVersion: acknowledgedVersion, values }
    : null;
}

function updateSettings(
  context: ServerContext,
  cameraId: string,
  deriveChanges: (current: CameraSettingsRow) => Partial<CameraSettingsRow>,
): CameraSettingsRow {
  return runTransaction(context.database, () => {
    const current = getSettings(context, cameraId);
    const row = { ...current, ...deriveChanges(current) };
    context.database
      .insert(cameraSettings)
      .values(row)
      .onConflictDoUpdate({ target: cameraSettings.cameraId, set: row })
      .run();
    context.events.emit('deviceConfigurationChanged', { cameraId });
    return row;
  });
}

/** The server itself applies the settings of Type A and Type B cameras, so they never wait. */
export function saveSettings(
  context: ServerContext,
  camera: CameraRow,
  { version: baseVersion, ...changes }: SettingsChanges,
): CameraSettingsRow {
  return updateSettings(context, camera.id, ({ version, acknowledgedVersion, values }) => {
    if (baseVersion !== version) {
      throw new ApiError('SETTINGS_VERSION_CONFLICT', 'Settings changed on camera; reload', {
        currentVersion: version,
      });
    }
    return {
      values: { ...values, ...changes },
      version: version + 1,
      acknowledgedVersion: camera.kind === 'own' ? acknowledgedVersion : version + 1,
      rejectedVersion: null,
    };
  });
}

/**
 * Records an acknowledgement, or adopts a change made on the camera under a version that no app has
 * seen. Returns the version that the reported values have on the server.
 */
export function recordSettingsReport(
  context: ServerContext,
  cameraId: string,
  report: SettingsReport,
): number {
  return updateSettings(context, cameraId, (current) => {
    // A version ahead of the server's means that the database was restored from a backup.
    if (!report.isLocalChange && report.version <= current.version) {
      return { acknowledgedVersion: report.version };
    }
    const version = current.version + 1;
    const wasPending = current.version > current.acknowledgedVersion;
    const rejectedVersion = wasPending ? current.version : current.rejectedVersion;
    return { values: report.values, version, acknowledgedVersion: version, rejectedVersion };
  }).acknowledgedVersion;
}
