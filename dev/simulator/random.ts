import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** A uniform generator on [0, 1). Hashing `keys` makes the streams of adjacent keys independent. */
export function createRandom(...keys: readonly (string | number)[]): () => number {
  return randomLcg(createHash('sha1').update(keys.join('/')).digest().readUInt32BE() / 2 ** 32);
}
