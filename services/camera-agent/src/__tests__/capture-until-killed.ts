/** Usage: capture-until-killed.ts <state directory> <start in Unix ms> <stack count> */
import { startFakeCamera } from '../../../../dev/fake-camera/fake-camera.ts';

const stateDirectory = process.argv[2];
let startMs = Number(process.argv[3]);
const camera = await startFakeCamera({ stateDirectory, clock: { getTimeMs: () => startMs } });
const frame = { width: 32, height: 32, channelCount: 3, pixels: new Uint8Array(3072).fill(40) };
const captureStack = () => camera.captureSubframe(frame, { startMs, exposureMs: 30_000, gain: 1 });

for (let count = 0; count < Number(process.argv[4]); count++, startMs += 30_000)
  await captureStack();
process.kill(process.pid, 'SIGKILL');
