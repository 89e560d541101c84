import { once } from 'node:events';
import http from 'node:http';
import { MINUTE_MS, systemClock } from '@nightdome/contracts';
import { parseServerConfig } from './config.ts';
import { createSmtpMailer } from './mailer.ts';
import { createServer } from './server.ts';

/** indi-allsky uploads a night's video in one request, often on a slow uplink. */
const REQUEST_TIMEOUT_MS = 60 * MINUTE_MS;
const SOCKET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

async function startServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const server = createServer({ config, mailer: createSmtpMailer(config), clock: systemClock });
  const httpServer = http
    .createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, server.app)
    .setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(httpServer.listen(config.port, config.host), 'listening');
  server.context.logger.info({ address: httpServer.address() }, 'Listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  server.context.logger.info('Shutting down');
  // Keep-alive connections become idle only once their current reply has been sent.
  setInterval(() => httpServer.closeIdleConnections(), 100);
  await server.close(once(httpServer.close(), 'close'));
}

try {
  await startServer();
  process.exit(0);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
