import { randomNormal } from 'd3-random';
import { createRandom } from '../simulator/random.ts';

/** Seeded draws from the distributions that training uses. */
export class Sampler {
  readonly drawFraction: () => number;
  readonly drawNormal: () => number;

  constructor(...keys: (string | number)[]) {
    this.drawFraction = createRandom(...keys);
    this.drawNormal = randomNormal.source(this.drawFraction)();
  }

  drawUniform(min: number, max: number): number {
    return min + (max - min) * this.drawFraction();
  }

  drawLogUniform(min: number, max: number): number {
    return min * (max / min) ** this.drawFraction();
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawAngleRad(): number {
    return this.drawUniform(0, 2 * Math.PI);
  }

  drawElement<Element>(elements: readonly Element[]): Element {
    return elements[Math.floor(this.drawUniform(0, elements.length))];
  }
}
