/** Runs the due jobs at `TIME_MS`, and is killed while it commits frame number `FATAL_FRAME_NUMBER`. */
import { MINUTE_MS } from '@nightdome/contracts';
import { parseServerConfig } from '../../../config.ts';
import { createServer } from '../../../server.ts';

let timeMs = Number(process.env.TIME_MS);
const server = createServer({
  config: parseServerConfig(process.env),
  mailer: { sendMail: async () => {} },
  clock: { getTimeMs: () => timeMs },
});
let frameCount = 0;
server.context.events.on('frameProcessed', () => {
  if (++frameCount === Number(process.env.FATAL_FRAME_NUMBER)) process.kill(process.pid, 'SIGKILL');
});
await server.runPendingWork();
timeMs += MINUTE_MS;
await server.runPendingWork();
await server.close();
