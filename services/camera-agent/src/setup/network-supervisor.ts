import type { RequestListener } from 'node:http';
import {
  formatHotspotSsid,
  MINUTE_MS,
  SECOND_MS,
  type Clock,
  type PairingLabel,
  type SetupFailure,
  type SetupRequest,
  type SetupStatus,
} from '@nightdome/contracts';
import type { Logger } from 'pino';
import type { WifiManager } from '../hardware.ts';
import { PeriodicTask } from '../periodic-task.ts';

const CHECK_INTERVAL_MS = 15 * SECOND_MS;
/** Longer than a router needs to restart. */
export const WIFI_LOSS_TIMEOUT_MS = 5 * MINUTE_MS;
/** A camera with a device token leaves an unused hotspot after this time to try its network. */
export const HOTSPOT_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export type EnrollmentRequest = Pick<SetupRequest, 'serverUrl' | 'enrollmentToken'>;

export interface NetworkSupervisorOptions {
  label: PairingLabel;
  wifiManager: WifiManager;
  clock: Clock;
  logger: Logger;
  isEnrolled: () => boolean;
  hasDeviceToken: () => boolean;
  retryRevokedToken: () => Promise<void>;
  /** Returns null on success. */
  enrollDevice: (request: EnrollmentRequest) => Promise<SetupFailure | null>;
}

/** Switches the radio between the setup hotspot and the owner's network. */
export class NetworkSupervisor {
  readonly task: PeriodicTask;
  private readonly options: NetworkSupervisorOptions;
  private readonly status: SetupStatus;
  private pendingSetup: SetupRequest | null = null;
  private isHotspotOpen = false;
  private isHotspotRequested = false;
  private lastHotspotUseMs = 0;
  private lastConnectedMs: number;

  constructor(options: NetworkSupervisorOptions) {
    const { label, clock, logger } = options;
    this.options = options;
    this.status = { deviceId: label.deviceId, lastFailure: null, visibleSsids: [] };
    this.lastConnectedMs = clock.getTimeMs();
    this.task = new PeriodicTask({
      name: 'network',
      intervalMs: CHECK_INTERVAL_MS,
      clock,
      logger,
      operation: () => this.updateNetwork(),
    });
  }

  requestHotspot(): void {
    this.isHotspotRequested = !this.isHotspotOpen;
    void this.task.requestRun();
  }

  async stop(): Promise<void> {
    await this.task.stop();
    await this.closeHotspot();
  }

  private async updateNetwork(): Promise<void> {
    const { wifiManager, clock, isEnrolled, hasDeviceToken, retryRevokedToken } = this.options;
    await this.runPendingSetup();
    if (this.isHotspotOpen) {
      const isIdle = clock.getTimeMs() - this.lastHotspotUseMs >= HOTSPOT_IDLE_TIMEOUT_MS;
      if (!isIdle || !hasDeviceToken()) return;
      await this.closeHotspot();
      await wifiManager.rejoinSavedNetwork();
      await retryRevokedToken();
    }
    if (await wifiManager.isConnected()) this.lastConnectedMs = clock.getTimeMs();
    const isWifiLost = clock.getTimeMs() - this.lastConnectedMs >= WIFI_LOSS_TIMEOUT_MS;
    if (isWifiLost || this.isHotspotRequested || !isEnrolled()) await this.openHotspot();
  }

  private async runPendingSetup(): Promise<void> {
    if (!this.pendingSetup) return;
    const { wifiManager, logger, enrollDevice } = this.options;
    const { wifi, serverUrl, enrollmentToken } = this.pendingSetup;
    this.pendingSetup = null;
    let failure: SetupFailure | null = 'joinFailed';
    try {
      await this.closeHotspot();
      const isHidden = !this.status.visibleSsids.includes(wifi.ssid);
      failure =
        (await wifiManager.joinNetwork({ ...wifi, isHidden })) ??
        (await enrollDevice({ serverUrl, enrollmentToken }));
    } finally {
      this.status.lastFailure = failure;
      this.isHotspotRequested = failure !== null;
      logger.info({ ssid: wifi.ssid, failure }, failure ? 'Setup failed' : 'Setup succeeded');
    }
  }

  private async createRequestListener(): Promise<RequestListener> {
    const { label, clock } = this.options;
    // Loaded on demand, so that a connected camera spends no memory on an HTTP server.
    const { createHotspotApp } = await import('./hotspot-app.ts');
    return createHotspotApp({
      pairingCode: label.pairingCode,
      getStatus: () => {
        this.lastHotspotUseMs = clock.getTimeMs();
        return this.status;
      },
      onSetupRequest: (request) => {
        this.pendingSetup = request;
        void this.task.requestRun();
      },
    });
  }

  private async openHotspot(): Promise<void> {
    const { label, wifiManager, clock, logger } = this.options;
    // The radio cannot scan while it is an access point.
    this.status.visibleSsids = await wifiManager.scanSsids();
    const ssid = formatHotspotSsid(label.deviceId);
    await wifiManager.openHotspot(
      { ssid, password: label.pairingCode },
      await this.createRequestListener(),
    );
    this.isHotspotOpen = true;
    this.isHotspotRequested = false;
    this.lastHotspotUseMs = clock.getTimeMs();
    logger.info({ ssid }, 'Setup hotspot is open');
  }

  private async closeHotspot(): Promise<void> {
    if (!this.isHotspotOpen) return;
    this.isHotspotOpen = false;
    await this.options.wifiManager.closeHotspot();
  }
}
