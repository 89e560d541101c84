import { Piscina } from 'piscina';

/** One worker thread for rendering, which would otherwise stall the server's requests. */
export interface BackgroundThread {
  /** Calls an export of the module at `moduleUrl`. The input and the result are cloned. */
  runFunction<Task extends (input: never) => unknown>(
    moduleUrl: URL,
    exportName: string,
    input: Parameters<Task>[0],
  ): Promise<Awaited<ReturnType<Task>>>;
  /** Lets the running call finish and rejects the queued ones. */
  close(): Promise<void>;
}

export function startBackgroundThread(): BackgroundThread {
  const pool = new Piscina({
    filename: new URL('background-worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
    execArgv: [],
  });
  return {
    runFunction: (moduleUrl, exportName, input) =>
      pool.run({ moduleUrl: moduleUrl.href, exportName, input }),
    close: () => pool.close({ force: true }),
  };
}
