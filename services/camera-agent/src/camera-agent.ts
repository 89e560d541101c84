import { SECOND_MS, type PairingLabel } from '@nightdome/contracts';
import type { AgentContext } from './agent-context.ts';
import { EnrollmentManager } from './enrollment-manager.ts';
import { EnvironmentMonitor } from './environment/environment-monitor.ts';
import { PeriodicTask } from './periodic-task.ts';
import { NetworkSupervisor } from './setup/network-supervisor.ts';
import { loadOrCreateIdentity } from './state/identity.ts';

const SENSOR_INTERVAL_MS = 15 * SECOND_MS;

export interface CameraAgent {
  readonly label: PairingLabel;
  /** Resolves once capture has begun or, for a camera that is not enrolled, its hotspot is open. */
  start(): Promise<void>;
  /** Queues the unfinished stack, saves the state, and switches off the hotspot and the heater. */
  stop(): Promise<void>;
  /** Null unless the camera is enrolled. */
  getCameraId(): string | null;
  /** Resolves when every finished stack is in the upload queue. */
  waitForAnalysis(): Promise<void>;
  /** Queues the unfinished stack and the detections that were waiting for another one. */
  flushCapture(): Promise<void>;
  /** Runs each periodic task once, ahead of its schedule: network, sensors, uploads, heartbeat. */
  runPeriodicTasks(): Promise<void>;
}

export function createCameraAgent(context: AgentContext): CameraAgent {
  const { config, sensorReader, dewHeater, clock, logger } = context;
  const label = loadOrCreateIdentity(config.stateDirectory);
  const environment = new EnvironmentMonitor(sensorReader, dewHeater);
  const sensorTask = new PeriodicTask({
    name: 'sensors',
    intervalMs: SENSOR_INTERVAL_MS,
    clock,
    logger,
    operation: () => environment.updateReadings(),
  });
  const enrollments = new EnrollmentManager({
    ...context,
    deviceId: label.deviceId,
    environment,
    onHotspotNeeded: (): void => network.requestHotspot(),
  });
  const network = new NetworkSupervisor({
    ...context,
    label,
    isEnrolled: () => enrollments.cameraId !== null,
    hasDeviceToken: () => enrollments.hasDeviceToken,
    retryRevokedToken: () => enrollments.retryRevokedToken(),
    enrollDevice: (request) => enrollments.enrollDevice(request),
  });

  return {
    label,
    async start() {
      await enrollments.start();
      await Promise.all([sensorTask.start(), network.task.start()]);
    },
    async stop() {
      await Promise.all([enrollments.stop(), network.stop(), sensorTask.stop()]);
      await dewHeater?.setPower(false);
    },
    getCameraId: () => enrollments.cameraId,
    waitForAnalysis: async () => enrollments.session?.pipeline.waitUntilIdle(),
    flushCapture: async () => enrollments.session?.flushCapture(),
    async runPeriodicTasks() {
      await Promise.all([network.task.requestRun(), sensorTask.requestRun()]);
      await enrollments.session?.synchronizeWithServer();
    },
  };
}
