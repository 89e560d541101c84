import { deviation, mean } from 'd3-array';
import { randomLcg } from 'd3-random';
import { createNoise4D } from 'simplex-noise';

const SIZE = 256;
const INDEX_MASK = SIZE - 1;
const OCTAVE_COUNT = 5;
const OCTAVE_GAIN = 0.56;
const BASE_TORUS_RADIUS = 0.55;

let texels: Float32Array | undefined;

/** Fractal noise sampled on a torus, which makes the texture tile in both directions. */
function createTexels(): Float32Array {
  const getNoise = createNoise4D(randomLcg(0.42));
  const cosines = Array.from({ length: SIZE }, (_, index) =>
    Math.cos((2 * Math.PI * index) / SIZE),
  );
  const sines = cosines.map((_, index) => cosines[(index - SIZE / 4) & INDEX_MASK]);
  const values = new Float32Array(SIZE * SIZE);
  for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
    const radius = BASE_TORUS_RADIUS * 2 ** octave;
    const amplitude = OCTAVE_GAIN ** octave;
    for (let y = 0; y < SIZE; y++) {
      for (let x = 0; x < SIZE; x++) {
        values[y * SIZE + x] +=
          amplitude *
          getNoise(radius * cosines[x], radius * sines[x], radius * cosines[y], radius * sines[y]);
      }
    }
  }
  const offset = mean(values) ?? 0;
  const scale = deviation(values) ?? 1;
  return values.map((value) => (value - offset) / scale);
}

/** Fractal noise with zero mean, unit variance and a period of 1 in `u` and `v`. */
export function sampleNoise(u: number, v: number): number {
  const values = (texels ??= createTexels());
  const column = Math.floor(u * SIZE);
  const row = Math.floor(v * SIZE);
  const fractionX = u * SIZE - column;
  const left = column & INDEX_MASK;
  const right = (left + 1) & INDEX_MASK;
  const top = (row & INDEX_MASK) * SIZE;
  const bottom = ((row + 1) & INDEX_MASK) * SIZE;
  const upper = values[top + left] + (values[top + right] - values[top + left]) * fractionX;
  const lower =
    values[bottom + left] + (values[bottom + right] - values[bottom + left]) * fractionX;
  return upper + (lower - upper) * (v * SIZE - row);
}
