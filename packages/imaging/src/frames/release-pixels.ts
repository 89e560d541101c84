import { MessageChannel } from 'node:worker_threads';

/** A buffer that is transferred through a closed port is detached and freed. */
const { port1: closedPort } = new MessageChannel();
closedPort.close();

/**
 * Frees each of `arrays` at once and leaves it empty; a view into a larger buffer is left alone.
 * Left to the garbage collector, every frame would force a full collection. That also discards the
 * optimized code of the analysis, whose recompilation costs several times as much as a decode.
 */
export function releasePixels(...arrays: Array<Uint8Array | Uint16Array>): void {
  for (const { buffer, byteLength } of arrays) {
    if (byteLength > 0 && byteLength === buffer.byteLength) {
      closedPort.postMessage(null, [buffer as ArrayBuffer]);
    }
  }
}
