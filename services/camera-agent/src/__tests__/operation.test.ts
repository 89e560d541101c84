import path from 'node:path';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createFisheyeLens,
  createMeteor,
  createSkySimulator,
} from '../../../../dev/simulator/index.ts';
import { startTestServer, VIENNA } from '../../../api/src/__tests__/test-server.ts';
import { createStackAnalyzer } from '../analysis/stack-analyzer.ts';
import { computeDewPointC } from '../environment/environment-monitor.ts';
import { captureStack, createUniformFrame, startPairedCamera } from './agent-harness.ts';
import { waitUntil } from './test-environment.ts';
import { startUplink } from './uplink.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** The rows of one camera in order of arrival. */
function selectRows(table, cameraId) {
  const sql = `select * from ${table} where camera_id = ? order by rowid`;
  return server.context.database.$client.prepare(sql).all(cameraId);
}

async function getIssues({ camera, getResource }) {
  await camera.agent.runPeriodicTasks();
  const { issues } = await getResource('/health');
  return Object.fromEntries(issues.map(({ code, hint }) => [code, hint]));
}

describe('uploads', () => {
  it('loses and duplicates nothing in an hour of outage during which it is killed', async () => {
    const uplink = await startUplink(server.url);
    const { camera, cameraId } = await startPairedCamera(server, { serverUrl: uplink.url });
    const noonMs = server.clock.timeMs - 11 * HOUR_MS;
    const startsMs = range(noonMs, noonMs + HOUR_MS, 30_000);
    uplink.disconnect();
    await camera.agent.stop();

    const script = path.join(import.meta.dirname, 'capture-until-killed.ts');
    const { signal } = await execa({
      reject: false,
    })`node --import tsx ${script} ${camera.stateDirectory} ${noonMs} 60`;
    await camera.restartAgent();
    for (const startMs of startsMs.slice(60)) await captureStack(camera, startMs);
    await camera.agent.runPeriodicTasks();
    uplink.reconnect();
    for (const fault of ['truncatedBody', 'lostReply', null]) {
      uplink.failNextImage(fault);
      await camera.agent.runPeriodicTasks();
    }
    await server.runPendingWork();

    const images = selectRows('images', cameraId);
    expect(signal).toBe('SIGKILL');
    expect(uplink.sentChunks.join('').match(/POST \/device\/images/g)).toHaveLength(122);
    expect(images.map((image) => image.taken_at_ms)).toEqual([
      startsMs.at(-1),
      ...startsMs.slice(0, -1),
    ]);
    expect(new Set(images.map(({ state }) => state))).toEqual(new Set(['ready']));
  });

  it('turns simulated subframes into a calibrated image and a timed meteor', async () => {
    const { camera, cameraId, getResource } = await startPairedCamera(server);
    const startMs = server.clock.timeMs - 2 * MINUTE_MS;
    const simulator = createSkySimulator({
      site: VIENNA,
      lens: createFisheyeLens(640, 480, { azimuthOffsetDeg: 100 }),
    });
    const meteor = createMeteor({
      startMs: startMs + 32_100,
      durationMs: 1600,
      peakMagnitude: -5,
      from: { azimuthDeg: 60, altitudeDeg: 70 },
      to: { azimuthDeg: 120, altitudeDeg: 45 },
    });

    await camera.captureScene(simulator, { startMs, exposureMs: 30_000 });
    await camera.agent.stop();
    await camera.restartAgent();
    await camera.captureScene(simulator, {
      startMs: startMs + 30_000,
      durationMs: 6000,
      exposureMs: 500,
      transients: [meteor],
    });
    await camera.flushUploads();
    await server.runPendingWork();

    expect(await getResource('/latest')).toMatchObject({
      takenAt: formatTimestamp(startMs + 30_000),
      windowEndAt: formatTimestamp(startMs + 36_000),
      exposureMs: 500,
      timeSource: 'agent',
    });
    expect((await getResource()).azimuthOffsetDeg).toBeCloseTo(100, 0);
    const events = selectRows('events', cameraId).map((row) => [
      row.type,
      row.start_at_ms - startMs,
      row.end_at_ms - startMs,
    ]);
    expect(events).toContainEqual(['meteor', 32_000, 34_000]);
  });

  it('keeps capturing while an earlier stack is being analyzed', async () => {
    const analyzer = createStackAnalyzer();
    let finishAnalysis;
    const analysisDelay = new Promise((resolve) => (finishAnalysis = resolve));
    const analyzeStack = (task) => analysisDelay.then(() => analyzer.analyzeStack(task));
    const { camera, cameraId } = await startPairedCamera(server, {
      stackAnalyzer: { ...analyzer, analyzeStack },
    });
    const firstMs = server.clock.timeMs - 2 * MINUTE_MS;
    const image = { width: 32, height: 32, samples: new Uint8Array(1536).fill(128) };

    for (const startMs of range(firstMs, firstMs + 70_000, 10_000)) {
      const exposure = { exposureMs: 10_000, gain: 1 };
      await camera.drivenSource.pushSubframe({ image, startMs, endMs: startMs + 10_000, exposure });
    }
    finishAnalysis();
    await camera.flushUploads();

    const windows = selectRows('images', cameraId).map((row) => [
      row.window_start_ms - firstMs,
      row.window_end_ms - firstMs,
    ]);
    expect(windows.sort(([a], [b]) => a - b)).toEqual([
      [0, 30_000],
      [30_000, 60_000],
      [60_000, 70_000],
    ]);
  });
});

describe('health', () => {
  it('restarts stalled capture and says so while heartbeats go on', async () => {
    const paired = await startPairedCamera(server);
    expect(await getIssues(paired)).toEqual({});

    server.clock.timeMs += 20 * MINUTE_MS;
    await waitUntil(() => expect(paired.camera.drivenSource.streamCount).toBe(2));
    expect(await getIssues(paired)).toEqual({
      CAPTURE_STALLED: expect.stringContaining('20 minutes'),
    });
    expect((await paired.getResource()).status).toBe('online');

    await paired.camera.captureSubframe(createUniformFrame(), {
      startMs: server.clock.timeMs,
      exposureMs: 1,
      gain: 1,
    });
    expect(await getIssues(paired)).toEqual({});
  });

  it('reports a clock that is 90 s fast, and creates no night for a frame of 1970', async () => {
    let offsetMs = 90_000;
    const paired = await startPairedCamera(server, {
      clock: { getTimeMs: () => server.clock.timeMs + offsetMs },
    });
    await captureStack(paired.camera, 0);

    expect(await getIssues(paired)).toEqual({
      CLOCK_OFFSET: expect.stringContaining('90 seconds fast'),
    });
    expect(await paired.getResource('/health')).toMatchObject({
      clockOffsetMs: 90_000,
      queuedUploadCount: 0,
    });
    expect(selectRows('nights', paired.cameraId)).toEqual([]);

    offsetMs = 0;
    await waitUntil(async () =>
      expect((await paired.getResource('/health')).clockOffsetMs).toBe(0),
    );
  });

  it('uploads null for a sensor that fails, never 0, and gives a hint', async () => {
    const paired = await startPairedCamera(server);
    const temperatures = [];
    const issueCodes = [];
    server.context.events.on('frameProcessed', ({ camera, sensorValues }) => {
      if (camera.id === paired.cameraId) temperatures.push(sensorValues.tempC);
    });

    for (const [index, tempC] of [10, null, 12].entries()) {
      paired.camera.board.air = { tempC, humidityPct: tempC && 50, hasFault: false };
      issueCodes.push(Object.keys(await getIssues(paired)));
      await captureStack(paired.camera, server.clock.timeMs - (3 - index) * 30_000);
    }
    await paired.camera.flushUploads();
    await server.runPendingWork();

    expect(temperatures).toEqual([10, null, 12]);
    expect(issueCodes).toEqual([[], ['SENSOR_FAILED'], []]);
  });

  it('switches the heater by the dew point with hysteresis, and off at a stop', async () => {
    const { camera, getResource } = await startPairedCamera(server);
    const states = [];
    for (const humidityPct of [76, 85, 76, 68, 76, 95, null, 95]) {
      camera.board.air = { tempC: 10, humidityPct, hasFault: false };
      await camera.agent.runPeriodicTasks();
      states.push(camera.board.isHeaterOn);
    }

    expect(computeDewPointC(20, 50)).toBeCloseTo(9.3, 1);
    expect(states).toEqual([false, true, true, false, false, true, false, true]);
    expect((await getResource('/health')).dewHeaterOn).toBe(true);
    await camera.agent.stop();
    expect(camera.board.isHeaterOn).toBe(false);
  });
});
