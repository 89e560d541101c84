import { once } from 'node:events';
import { systemClock } from '@nightdome/contracts';
import { pino } from 'pino';
import { createFfmpegSource } from '../adapters/ffmpeg-source.ts';
import { GpioDewHeater } from '../adapters/gpio-dew-heater.ts';
import { NmcliWifiManager, type NmcliOptions } from '../adapters/nmcli-wifi-manager.ts';
import { createRpicamSource } from '../adapters/rpicam-source.ts';
import { createSysfsSensorReader } from '../adapters/sysfs-sensor-reader.ts';
import { createWorkerStackAnalyzer } from '../analysis/worker-stack-analyzer.ts';
import { createCameraAgent } from '../camera-agent.ts';
import { parseBoardConfig, RPICAM_INPUT, type BoardConfig } from '../config.ts';
import type { DewHeater, FrameSource } from '../hardware.ts';

/** The binned full-sensor mode and the daylight white balance of the High Quality Camera. */
const DEFAULT_RPICAM_ARGUMENTS = ['--mode', '2028:1520:12', '--awbgains', '3.1,1.5'];

export interface RunOptions {
  stateDirectory: string;
  hotspotEndpoint: NmcliOptions['hotspotEndpoint'];
  workerUrl: URL;
}

function createFrameSource(config: BoardConfig): FrameSource {
  const options = { width: config.FRAME_WIDTH, height: config.FRAME_HEIGHT, clock: systemClock };
  const extraArguments = config.CAMERA_ARGUMENTS?.split(/\s+/);
  const input = config.CAMERA_INPUT;
  return input === RPICAM_INPUT
    ? createRpicamSource({ ...options, extraArguments: extraArguments ?? DEFAULT_RPICAM_ARGUMENTS })
    : createFfmpegSource({ ...options, extraArguments: extraArguments ?? [], input });
}

function createDewHeater(config: BoardConfig): DewHeater | null {
  const { HEATER_GPIO_CHIP: chip, HEATER_GPIO_LINE: line, HEATER_ACTIVE_LOW: isActiveLow } = config;
  return line === undefined ? null : new GpioDewHeater({ chip, line, isActiveLow });
}

/** Runs the agent on the board's real hardware until SIGTERM or SIGINT. */
export async function runAgent(options: RunOptions): Promise<void> {
  const { stateDirectory, hotspotEndpoint, workerUrl } = options;
  const config = parseBoardConfig(process.env);
  const logger = pino();
  const agent = createCameraAgent({
    config: {
      stateDirectory,
      queueLimitBytes: config.QUEUE_LIMIT_MB * 1024 ** 2,
      receivers: config.receivers,
    },
    frameSource: createFrameSource(config),
    wifiManager: new NmcliWifiManager({ interfaceName: config.WIFI_INTERFACE, hotspotEndpoint }),
    sensorReader: createSysfsSensorReader('/sys'),
    dewHeater: createDewHeater(config),
    stackAnalyzer: createWorkerStackAnalyzer(workerUrl),
    clock: systemClock,
    logger,
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await agent.start();
  logger.info({ deviceId: agent.label.deviceId, cameraId: agent.getCameraId() }, 'Agent started');
  await stopSignal;
  await agent.stop();
}
