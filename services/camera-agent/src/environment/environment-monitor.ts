import type { Heartbeat, SensorValues } from '@nightdome/contracts';
import type { AirReading, DewHeater, SensorReader } from '../hardware.ts';

/** Under a clear sky a dome radiates to about 3 °C below the air, so dew forms on it first. */
const HEATER_ON_SPREAD_C = 3;
const HEATER_OFF_SPREAD_C = 5;
/** Magnus coefficients over water, from Sonntag (1990). */
const MAGNUS_FACTOR = 17.62;
const MAGNUS_OFFSET_C = 243.12;
const AIR_QUANTITIES = ['tempC', 'humidityPct'] as const;

type EnvironmentStatus = Pick<
  Heartbeat,
  'dewHeaterOn' | 'hasHeaterFault' | 'hasSensorFault' | 'dewPointSpreadC'
>;

export function computeDewPointC(tempC: number, humidityPct: number): number {
  const exponent =
    Math.log(Math.max(humidityPct, 1) / 100) + (MAGNUS_FACTOR * tempC) / (MAGNUS_OFFSET_C + tempC);
  return (MAGNUS_OFFSET_C * exponent) / (MAGNUS_FACTOR - exponent);
}

/** Reads the air sensors and switches the dew heater. Without a dew point the heater is off. */
export class EnvironmentMonitor {
  private readonly sensorReader: SensorReader;
  private readonly dewHeater: DewHeater | null;
  /** An unplugged sensor disappears from the system, which only its earlier values reveal. */
  private readonly measuredQuantities = new Set<(typeof AIR_QUANTITIES)[number]>();
  private air: AirReading = { tempC: null, humidityPct: null, hasFault: false };
  private isHeaterOn = false;
  private hasHeaterFault = false;

  constructor(sensorReader: SensorReader, dewHeater: DewHeater | null) {
    this.sensorReader = sensorReader;
    this.dewHeater = dewHeater;
  }

  async updateReadings(): Promise<void> {
    this.air = await this.sensorReader.readAir();
    for (const quantity of AIR_QUANTITIES) {
      if (this.air[quantity] !== null) this.measuredQuantities.add(quantity);
    }
    const thresholdC = this.isHeaterOn ? HEATER_OFF_SPREAD_C : HEATER_ON_SPREAD_C;
    await this.setHeaterPower((this.getDewPointSpreadC() ?? Infinity) < thresholdC);
  }

  getSensorValues(): SensorValues {
    return { tempC: this.air.tempC, humidityPct: this.air.humidityPct, meterSkyBrightness: null };
  }

  getStatus(): EnvironmentStatus {
    const hasLostSensor = [...this.measuredQuantities].some((name) => this.air[name] === null);
    return {
      dewHeaterOn: this.dewHeater && this.isHeaterOn,
      hasHeaterFault: this.hasHeaterFault,
      hasSensorFault: this.air.hasFault || hasLostSensor,
      dewPointSpreadC: this.getDewPointSpreadC(),
    };
  }

  private getDewPointSpreadC(): number | null {
    const { tempC, humidityPct } = this.air;
    if (tempC === null || humidityPct === null) return null;
    return tempC - computeDewPointC(tempC, humidityPct);
  }

  private async setHeaterPower(isOn: boolean): Promise<void> {
    try {
      await this.dewHeater?.setPower(isOn);
      this.isHeaterOn = isOn;
      this.hasHeaterFault = false;
    } catch (error) {
      this.hasHeaterFault = true;
      throw error;
    }
  }
}
