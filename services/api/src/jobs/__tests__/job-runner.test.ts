import { EventEmitter } from 'node:events';
import { rmSync } from 'node:fs';
import { HOUR_MS } from '@nightdome/contracts';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../../__tests__/test-server.ts';
import { openDatabase } from '../../database/open-database.ts';
import { createLogger } from '../../logger.ts';
import { enqueueJob } from '../job-queue.ts';
import { JobRunner } from '../job-runner.ts';

function startRunner(handlers) {
  const dataDirectory = createTemporaryDirectory();
  const definition = { type: 'test', ...handlers };
  let timeMs = 0;
  const context = {
    config: { dataDirectory, workerCount: 1 },
    database: openDatabase(dataDirectory),
    clock: { getTimeMs: () => timeMs },
    events: new EventEmitter(),
    logger: createLogger('silent', process.stdout),
    shutdownSignal: new AbortController().signal,
  };
  const runner = new JobRunner(context, [definition]);
  onTestFinished(() => {
    runner.releaseLock();
    rmSync(dataDirectory, { recursive: true });
  });
  return {
    context,
    definition,
    addJob: (payload, options = {}) =>
      enqueueJob(context, definition, payload, { queueKey: 'camera', ...options }),
    async runHours(hourCount) {
      for (let hour = 0; hour < hourCount; hour++, timeMs += HOUR_MS) await runner.drainJobs();
    },
  };
}

it("runs one queue's jobs one at a time, by priority and then in order", async () => {
  const steps = [];
  const { addJob, runHours } = startRunner({
    async run(_context, name) {
      steps.push(`run ${name}`);
      return () => steps.push(`commit ${name}`);
    },
  });
  addJob('archive', { priority: 'background' });
  addJob('first');
  addJob('second');
  await runHours(1);
  expect(steps).toEqual(
    ['first', 'second', 'archive'].flatMap((name) => [`run ${name}`, `commit ${name}`]),
  );
});

it('drops a job that always fails after five attempts, without blocking its queue', async () => {
  const steps = [];
  const { addJob, runHours } = startRunner({
    async run(_context, name) {
      steps.push(name);
      if (name === 'failing') throw new Error('Always fails');
    },
    recordExhaustion: (_context, _name, error) => steps.push(error.message),
  });
  addJob('failing');
  addJob('next');
  await runHours(8);
  expect(steps).toEqual(['failing', 'next', ...Array(4).fill('failing'), 'Always fails']);
});

it('keeps a job for as long as the disk is full', async () => {
  let attemptCount = 0;
  const { addJob, runHours } = startRunner({
    async run() {
      if (++attemptCount < 12) throw Object.assign(new Error('No space'), { code: 'ENOSPC' });
    },
  });
  addJob('frame');
  await runHours(20);
  expect(attemptCount).toBe(12);
});

it('merges waiting duplicates, but runs again for one added during the run', async () => {
  const payloads = [];
  const { addJob, runHours } = startRunner({
    async run(_context, payload) {
      if (payloads.push(payload) === 1) addJob(3, { deduplicationKey: 'night' });
    },
  });
  addJob(1, { deduplicationKey: 'night' });
  addJob(2, { deduplicationKey: 'night' });
  await runHours(1);
  expect(payloads).toEqual([2, 3]);
});

it('lets only one of two runners on a data directory run a job', async () => {
  let runCount = 0;
  const { context, definition, addJob, runHours } = startRunner({
    run: async () => void runCount++,
  });
  const secondRunner = new JobRunner(context, [definition]);
  addJob('frame');
  await Promise.all([runHours(1), secondRunner.drainJobs()]);
  expect(runCount).toBe(1);
});
