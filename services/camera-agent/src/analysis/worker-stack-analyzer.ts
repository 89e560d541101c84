import { Piscina } from 'piscina';
import type { StackAnalyzer } from './stack-analyzer.ts';

/**
 * Analyzes on a worker thread, so that the capture stream is read without interruption.
 * `workerUrl` locates the module built from worker-main.ts.
 */
export function createWorkerStackAnalyzer(workerUrl: URL): StackAnalyzer {
  const pool = new Piscina({
    filename: workerUrl.href,
    name: 'analyzeStack',
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
  });
  return {
    analyzeStack(task) {
      const { frame, peakStack } = task.input;
      const arrays = [frame.pixels, peakStack?.maximum.pixels, peakStack?.subframeIndices];
      const transferList = arrays.flatMap((array) => (array ? [array.buffer as ArrayBuffer] : []));
      return pool.run(task, { transferList });
    },
    flushDetections: () => pool.run(null, { name: 'flushDetections' }),
  };
}
