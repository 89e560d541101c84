import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  DEFAULT_SETTING_VALUES,
  hotspotRoutes,
  type Clock,
  type PairingLabel,
  type SetupRequest,
} from '@nightdome/contracts';
import type { Frame } from '@nightdome/imaging';
import { pino } from 'pino';
import type { ServerContext } from '../../services/api/src/context.ts';
import { updateCameraRow } from '../../services/api/src/modules/cameras/camera-queries.ts';
import { issueEnrollmentToken } from '../../services/api/src/modules/pairing/enrollment.ts';
import type { AgentContext } from '../../services/camera-agent/src/agent-context.ts';
import { createStackAnalyzer } from '../../services/camera-agent/src/analysis/stack-analyzer.ts';
import {
  createCameraAgent,
  type CameraAgent,
} from '../../services/camera-agent/src/camera-agent.ts';
import { STACK_PERIOD_MS } from '../../services/camera-agent/src/capture/stack-builder.ts';
import type { Exposure } from '../../services/camera-agent/src/hardware.ts';
import { receiversConfigSchema } from '../../services/camera-agent/src/receivers/index.ts';
import { SettingsStore } from '../../services/camera-agent/src/state/settings-store.ts';
import { startHttpListener, type HttpListener } from '../http-listener.ts';
import type { SkySimulator, Transient } from '../simulator/index.ts';
import { DrivenFrameSource } from './frame-sources.ts';
import { SimulatedBoard } from './simulated-board.ts';
import { HOME_WIFI, SimulatedWifi } from './simulated-wifi.ts';
import { convertFrameToYuv } from './yuv-conversion.ts';

const QUEUE_LIMIT_BYTES = 256 * 1024 ** 2;

export interface FakeCameraOptions extends Partial<
  Pick<AgentContext, 'frameSource' | 'stackAnalyzer' | 'logger'>
> {
  /** Schedules the agent's tasks and gives its clock offset. A subframe brings its own time. */
  clock: Clock;
  /** Defaults to a temporary directory that `close` removes. */
  stateDirectory?: string;
  /** Environment variables of the aircraft and balloon receivers. */
  receivers?: Record<string, string>;
}

export interface SceneCaptureRequest extends Partial<Exposure> {
  startMs: number;
  /** Defaults to one stacking period. */
  durationMs?: number;
  /** Time between the starts of two subframes. Defaults to `exposureMs`, or else to 1 s. */
  periodMs?: number;
  transients?: readonly Transient[];
}

/** The production agent on simulated hardware, with its hotspot on loopback. */
export class FakeCamera {
  agent: CameraAgent;
  readonly wifi = new SimulatedWifi();
  readonly board: SimulatedBoard;
  readonly drivenSource = new DrivenFrameSource();
  /** The store that the agent's `set-setting` command uses. */
  readonly settings: SettingsStore;
  readonly stateDirectory: string;
  private readonly context: AgentContext;
  private readonly listener: HttpListener;
  private readonly isTemporary: boolean;

  constructor(options: FakeCameraOptions, stateDirectory: string, listener: HttpListener) {
    const receivers = receiversConfigSchema.parse(options.receivers ?? {});
    this.stateDirectory = stateDirectory;
    this.isTemporary = options.stateDirectory === undefined;
    this.listener = listener;
    this.board = new SimulatedBoard(options.clock);
    this.settings = new SettingsStore(stateDirectory);
    this.context = {
      config: { stateDirectory, queueLimitBytes: QUEUE_LIMIT_BYTES, receivers },
      frameSource: options.frameSource ?? this.drivenSource,
      wifiManager: this.wifi,
      sensorReader: this.board,
      dewHeater: this.board,
      stackAnalyzer: options.stackAnalyzer ?? createStackAnalyzer(),
      clock: options.clock,
      logger: options.logger ?? pino({ level: 'error', name: 'fake-camera' }),
    };
    this.agent = createCameraAgent(this.context);
    if (this.agent.getCameraId()) this.wifi.savedNetwork = HOME_WIFI;
    listener.httpServer.on('request', (request, response) =>
      this.wifi.handleHotspotRequest(request, response),
    );
  }

  get label(): PairingLabel {
    return this.agent.label;
  }

  get hotspotUrl(): string {
    return this.listener.url;
  }

  /** Pairs over the hotspot with an existing camera of kind `own`, which takes this device's id. */
  async pairWithServer(
    server: { url: string; context: ServerContext },
    cameraId: string,
  ): Promise<void> {
    const { deviceId, pairingCode } = this.label;
    const camera = updateCameraRow(server.context, cameraId, { deviceId });
    const { enrollmentToken } = issueEnrollmentToken(server.context, camera);
    const [wifi] = this.wifi.networks;
    const request: SetupRequest = { pairingCode, wifi, serverUrl: server.url, enrollmentToken };
    await fetch(this.hotspotUrl + hotspotRoutes.submitSetup.path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    await this.agent.runPeriodicTasks();
    if (this.agent.getCameraId() !== cameraId) throw new Error(`Cannot pair camera ${cameraId}`);
  }

  /** Resolves when `frame` is stacked, and any stack that it completed is in the upload queue. */
  async captureSubframe(
    frame: Frame,
    { startMs, ...exposure }: Exposure & { startMs: number },
  ): Promise<void> {
    if (!this.agent.getCameraId()) throw new Error('The camera captures only once it is paired');
    const endMs = startMs + exposure.exposureMs;
    await this.drivenSource.pushSubframe({
      image: convertFrameToYuv(frame),
      startMs,
      endMs,
      exposure,
    });
    await this.agent.waitForAnalysis();
  }

  /** Renders and captures consecutive subframes. An omitted `exposureMs` or `gain` is metered. */
  async captureScene(simulator: SkySimulator, request: SceneCaptureRequest): Promise<void> {
    const { durationMs = STACK_PERIOD_MS, transients } = request;
    const maxExposureMs = request.exposureMs ?? DEFAULT_SETTING_VALUES.maxExposureMs;
    const metered = simulator.getExposure(request.startMs, maxExposureMs);
    const { exposureMs = metered.exposureMs, periodMs = maxExposureMs } = request;
    const { gain = (metered.gain * metered.exposureMs) / exposureMs } = request;
    for (let offsetMs = 0; offsetMs < durationMs; offsetMs += periodMs) {
      const timing = { startMs: request.startMs + offsetMs, exposureMs, gain };
      await this.captureSubframe(simulator.renderFrame({ ...timing, transients }), timing);
    }
  }

  /** Finishes the open stack and its detections, uploads everything and sends a heartbeat. */
  async flushUploads(): Promise<void> {
    await this.agent.flushCapture();
    await this.agent.runPeriodicTasks();
  }

  /** Starts a new agent from the same state directory, after `agent.stop()`. */
  async restartAgent(): Promise<void> {
    this.agent = createCameraAgent({ ...this.context, stackAnalyzer: createStackAnalyzer() });
    await this.agent.start();
  }

  async close(): Promise<void> {
    await Promise.all([this.agent.stop(), this.listener.close()]);
    if (this.isTemporary) await rm(this.stateDirectory, { recursive: true, force: true });
  }
}

export async function startFakeCamera(options: FakeCameraOptions): Promise<FakeCamera> {
  const stateDirectory =
    options.stateDirectory ?? (await mkdtemp(path.join(tmpdir(), 'nightdome-camera-')));
  const camera = new FakeCamera(options, stateDirectory, await startHttpListener());
  await camera.agent.start();
  return camera;
}
