import { watch } from 'node:fs';
import path from 'node:path';
import {
  DEFAULT_SETTING_VALUES,
  INITIAL_SETTINGS_VERSION,
  settingsReportSchema,
  settingValuesSchema,
  type SettingsReport,
  type SettingsRequest,
  type SettingValues,
  type VersionedSettings,
} from '@nightdome/contracts';
import { JsonFile } from './json-file.ts';

const FILE_NAME = 'settings.json';
const INITIAL_SETTINGS: SettingsReport = {
  version: INITIAL_SETTINGS_VERSION,
  values: DEFAULT_SETTING_VALUES,
  isLocalChange: false,
};

/** Reads any release's file: a missing setting takes its default; an unknown one is ignored. */
const storedSettingsSchema = settingsReportSchema.extend({
  values: settingValuesSchema
    .partial()
    .transform((values) => ({ ...DEFAULT_SETTING_VALUES, ...values })),
});

/**
 * The camera's copy of its settings. The running agent and the `set-setting` command share it, so
 * every operation reads the file. `isLocalChange` stays set until the server knows the change.
 */
export class SettingsStore {
  private readonly stateDirectory: string;
  private readonly file: JsonFile<SettingsReport>;

  constructor(stateDirectory: string) {
    this.stateDirectory = stateDirectory;
    this.file = new JsonFile(path.join(stateDirectory, FILE_NAME), storedSettingsSchema);
  }

  readSettings(): SettingsReport {
    return this.file.readValue() ?? INITIAL_SETTINGS;
  }

  applyLocalChange(changes: Partial<SettingValues>): void {
    const { version, values } = this.readSettings();
    this.file.writeValue({
      version: version + 1,
      values: settingValuesSchema.parse({ ...values, ...changes }),
      isLocalChange: true,
    });
  }

  adoptServerSettings({ version, values }: VersionedSettings): void {
    this.file.writeValue({ version, values, isLocalChange: false });
  }

  /** Rejecting a request marks the camera's values as a local change, which the server adopts. */
  handleRequest(request: SettingsRequest): void {
    const settings = this.readSettings();
    if (settings.isLocalChange) return;
    if (settings.version === request.baseVersion) this.adoptServerSettings(request);
    else this.file.writeValue({ ...settings, isLocalChange: true });
  }

  /** Calls `listener` after each local change, by any process, until `signal` aborts. */
  watchLocalChanges(listener: () => void, signal: AbortSignal): void {
    watch(this.stateDirectory, { signal }, (_eventType, fileName) => {
      if (fileName === FILE_NAME && this.readSettings().isLocalChange) listener();
    });
  }
}
