import { isDeepStrictEqual } from 'node:util';
import { LONG_POLL_TIMEOUT_MS, SECOND_MS, type DeviceConfiguration } from '@nightdome/contracts';
import type { Logger } from 'pino';
import type { SettingsStore } from '../state/settings-store.ts';
import { waitForTimeoutOrAbort } from '../timers.ts';
import type { ServerClient } from './server-client.ts';

const RETRY_DELAY_MS = 5 * SECOND_MS;
const POLL_TIMEOUT_MS = LONG_POLL_TIMEOUT_MS + 15 * SECOND_MS;

export interface ConfigurationPollerOptions {
  client: ServerClient;
  settingsStore: SettingsStore;
  logger: Logger;
  onConfiguration: (configuration: DeviceConfiguration) => void;
}

/**
 * Long-polls the server. The camera's settings are reported before each poll, so the `baseVersion`
 * of a request never lags behind an acknowledgement.
 */
export class ConfigurationPoller {
  private readonly options: ConfigurationPollerOptions;
  private pollAbort = new AbortController();
  private revision: string | undefined;
  private reportedVersion: number | null = null;

  constructor(options: ConfigurationPollerOptions) {
    this.options = options;
  }

  async runUntilAborted(signal: AbortSignal): Promise<void> {
    signal.addEventListener('abort', () => this.restartPoll());
    this.options.settingsStore.watchLocalChanges(() => this.restartPoll(), signal);
    while (!signal.aborted) {
      this.pollAbort = new AbortController();
      try {
        await this.reportSettings();
        await this.pollConfiguration(this.pollAbort.signal);
      } catch (error) {
        this.options.logger.debug({ err: error }, 'Configuration poll ended');
        await waitForTimeoutOrAbort(RETRY_DELAY_MS, this.pollAbort.signal);
      }
    }
  }

  /** Ends the poll or the retry delay in progress. */
  restartPoll(): void {
    this.pollAbort.abort();
  }

  private async reportSettings(): Promise<void> {
    const { client, settingsStore } = this.options;
    const settings = settingsStore.readSettings();
    if (!settings.isLocalChange && settings.version === this.reportedVersion) return;
    const { version } = await client.callRoute('reportDeviceSettings', { body: settings });
    this.reportedVersion = version;
    const isStillCurrent = isDeepStrictEqual(settings, settingsStore.readSettings());
    if (isStillCurrent && (settings.isLocalChange || settings.version !== version)) {
      settingsStore.adoptServerSettings({ version, values: settings.values });
    }
  }

  private async pollConfiguration(signal: AbortSignal): Promise<void> {
    const { client, settingsStore, onConfiguration } = this.options;
    const configuration = await client.callRoute('pollDeviceConfiguration', {
      query: { revision: this.revision },
      timeoutMs: POLL_TIMEOUT_MS,
      signal,
    });
    if (configuration.settingsRequest) settingsStore.handleRequest(configuration.settingsRequest);
    onConfiguration(configuration);
    this.revision = configuration.revision;
  }
}
