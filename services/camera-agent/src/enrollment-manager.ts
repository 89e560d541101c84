import { isDeepStrictEqual } from 'node:util';
import type { DeviceConfiguration, SetupFailure } from '@nightdome/contracts';
import type { AgentContext } from './agent-context.ts';
import { CameraSession } from './camera-session.ts';
import type { EnvironmentMonitor } from './environment/environment-monitor.ts';
import { createServerClient } from './link/server-client.ts';
import { exchangeEnrollmentToken } from './setup/enroll-device.ts';
import type { EnrollmentRequest } from './setup/network-supervisor.ts';
import { openEnrollmentFile, type Enrollment } from './state/enrollment.ts';
import type { JsonFile } from './state/json-file.ts';
import { SettingsStore } from './state/settings-store.ts';

export interface EnrollmentManagerOptions extends AgentContext {
  deviceId: string;
  environment: EnvironmentMonitor;
  /** Called when the owner removes the camera or starts a Wi-Fi change. */
  onHotspotNeeded: () => void;
}

/** Holds the camera's enrollment and runs one `CameraSession` while it is valid. */
export class EnrollmentManager {
  session: CameraSession | null = null;
  private readonly options: EnrollmentManagerOptions;
  private readonly file: JsonFile<Enrollment>;
  private readonly settingsStore: SettingsStore;
  private readonly stopAbort = new AbortController();
  private enrollment: Enrollment | null;
  private handledSetupRequestId: string | null = null;
  private lastSessionChange: Promise<void> = Promise.resolve();

  constructor(options: EnrollmentManagerOptions) {
    this.options = options;
    this.file = openEnrollmentFile(options.config.stateDirectory);
    this.settingsStore = new SettingsStore(options.config.stateDirectory);
    this.enrollment = this.file.readValue();
  }

  /** Null unless the camera is enrolled. */
  get cameraId(): string | null {
    return this.enrollment && !this.enrollment.isRevoked ? this.enrollment.cameraId : null;
  }

  /** Also true after a revocation. */
  get hasDeviceToken(): boolean {
    return this.enrollment !== null;
  }

  start(): Promise<void> {
    return this.replaceSession();
  }

  stop(): Promise<void> {
    this.stopAbort.abort();
    return this.replaceSession();
  }

  /** Returns null on success. A failure leaves the previous enrollment in force. */
  async enrollDevice(request: EnrollmentRequest): Promise<SetupFailure | null> {
    const { deviceId, logger } = this.options;
    const { signal } = this.stopAbort;
    const result = await exchangeEnrollmentToken({ ...request, deviceId }, logger, signal);
    if (result.failure) return result.failure;

    const { settings, ...credentials } = result.reply;
    const isOtherCamera = !!this.enrollment && this.enrollment.cameraId !== credentials.cameraId;
    if (isOtherCamera || !this.settingsStore.readSettings().isLocalChange) {
      this.settingsStore.adoptServerSettings(settings);
    }
    this.saveEnrollment({ ...credentials, serverUrl: request.serverUrl, isRevoked: false });
    await this.replaceSession();
    return null;
  }

  /**
   * Resumes a revoked enrollment whose token the server accepts again. A server that was started
   * without its database refuses every token, which must not unpair its cameras permanently.
   */
  async retryRevokedToken(): Promise<void> {
    const { enrollment } = this;
    if (!enrollment?.isRevoked) return;
    const client = createServerClient({ ...enrollment, signal: this.stopAbort.signal });
    if (!(await client.callRoute('getServerTime').catch(() => null))) return;
    this.options.logger.info('The server accepts the device token again');
    this.saveEnrollment({ ...enrollment, isRevoked: false });
    await this.replaceSession();
  }

  private saveEnrollment(enrollment: Enrollment): void {
    this.file.writeValue(enrollment);
    this.enrollment = enrollment;
  }

  /** Stops the running session and starts one for the current enrollment. Calls are serialized. */
  private replaceSession(): Promise<void> {
    const change = this.lastSessionChange.then(async () => {
      await this.session?.stop();
      this.session = null;
      const { enrollment } = this;
      if (!enrollment || enrollment.isRevoked || this.stopAbort.signal.aborted) return;
      this.session = await CameraSession.start({
        ...this.options,
        enrollment,
        settingsStore: this.settingsStore,
        getSite: () => (this.enrollment ?? enrollment).site,
        onConfiguration: (configuration) => this.applyConfiguration(enrollment, configuration),
        onRevoked: () => this.handleRevocation(enrollment),
      });
    });
    this.lastSessionChange = change.catch(() => undefined);
    return change;
  }

  /** False for a session that a new enrollment or a revocation has superseded. */
  private isCurrent({ deviceToken }: Enrollment): boolean {
    return this.enrollment?.deviceToken === deviceToken && !this.enrollment.isRevoked;
  }

  private applyConfiguration(
    enrollment: Enrollment,
    { site, setupRequestId }: DeviceConfiguration,
  ): void {
    if (!this.isCurrent(enrollment)) return;
    if (!isDeepStrictEqual(site, this.enrollment?.site)) {
      this.saveEnrollment({ ...enrollment, site });
    }
    if (setupRequestId !== null && setupRequestId !== this.handledSetupRequestId) {
      this.handledSetupRequestId = setupRequestId;
      this.options.onHotspotNeeded();
    }
  }

  private handleRevocation(enrollment: Enrollment): void {
    if (!this.isCurrent(enrollment)) return;
    this.options.logger.warn('The server revoked the device token');
    this.saveEnrollment({ ...enrollment, isRevoked: true });
    void this.replaceSession();
    this.options.onHotspotNeeded();
  }
}
