import { setTimeout } from 'node:timers/promises';
import { execa, type ResultPromise } from 'execa';
import type { DewHeater } from '../hardware.ts';

/** gpioset exits within this time when it cannot request the line. */
const LINE_REQUEST_TIMEOUT_MS = 300;

export interface GpioHeaterOptions {
  chip: string;
  line: number;
  isActiveLow: boolean;
}

/**
 * Switches a relay or MOSFET through gpioset. A line's level is undefined once its holder exits, so
 * a gpioset process holds the line in the off state too.
 */
export class GpioDewHeater implements DewHeater {
  private readonly options: GpioHeaterOptions;
  private holder: { isOn: boolean; subprocess: ResultPromise<{ reject: false }> } | null = null;

  constructor(options: GpioHeaterOptions) {
    this.options = options;
  }

  async setPower(isOn: boolean): Promise<void> {
    const previous = this.holder?.subprocess;
    const isLineHeld = previous?.exitCode === null && previous.signalCode === null;
    if (isLineHeld && this.holder?.isOn === isOn) return;
    const gpiosetArguments = await this.buildArguments(isOn);
    previous?.kill();
    await previous;

    const subprocess = execa('gpioset', gpiosetArguments, { reject: false });
    this.holder = { isOn, subprocess };
    const earlyExit = await Promise.race([subprocess, setTimeout(LINE_REQUEST_TIMEOUT_MS, null)]);
    if (earlyExit) throw new Error(`Cannot set GPIO ${this.options.line}: ${earlyExit.stderr}`);
  }

  private async buildArguments(isOn: boolean): Promise<string[]> {
    const { chip, line, isActiveLow } = this.options;
    const { stdout } = await execa('gpioset', ['--version']);
    const chipArguments = /\bv1\./.test(stdout) ? ['--mode=signal', chip] : ['--chip', chip];
    return [...(isActiveLow ? ['--active-low'] : []), ...chipArguments, `${line}=${Number(isOn)}`];
  }
}
