import { SECOND_MS, type BoardStatus, type Clock } from '@nightdome/contracts';
import type {
  AirReading,
  DewHeater,
  DiskSpace,
  SensorReader,
} from '../../services/camera-agent/src/hardware.ts';

const GIBIBYTE = 1024 ** 3;

/** Sensors and heater of a healthy board. Assign to a field to simulate a fault. */
export class SimulatedBoard implements SensorReader, DewHeater {
  air: AirReading = { tempC: 4.5, humidityPct: 62, hasFault: false };
  disk: DiskSpace = { freeBytes: 24 * GIBIBYTE, totalBytes: 29 * GIBIBYTE };
  cpuTempC = 47.2;
  isUndervoltage = false;
  isHeaterOn = false;
  private readonly clock: Clock;
  private readonly bootTimeMs: number;

  constructor(clock: Clock) {
    this.clock = clock;
    this.bootTimeMs = clock.getTimeMs();
  }

  async readAir(): Promise<AirReading> {
    return this.air;
  }

  async readBoardStatus(): Promise<BoardStatus> {
    const uptimeS = Math.max(0, Math.floor((this.clock.getTimeMs() - this.bootTimeMs) / SECOND_MS));
    return { cpuTempC: this.cpuTempC, isUndervoltage: this.isUndervoltage, uptimeS };
  }

  async readDiskSpace(): Promise<DiskSpace> {
    return this.disk;
  }

  async setPower(isOn: boolean): Promise<void> {
    this.isHeaterOn = isOn;
  }
}
