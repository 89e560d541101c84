import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpListener {
  url: string;
  httpServer: http.Server;
  /** Also ends open connections. Safe to repeat. */
  close(): Promise<void>;
}

/** Listens on loopback: at `preferredPort`, or at any free port when that one is 0 or in use. */
export async function startHttpListener(
  handler?: http.RequestListener,
  preferredPort = 0,
): Promise<HttpListener> {
  const httpServer = http.createServer(handler);
  try {
    await once(httpServer.listen(preferredPort, LOOPBACK_HOST), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  }
  return {
    url: `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`,
    httpServer,
    close: () => new Promise((resolve) => httpServer.close(() => resolve()).closeAllConnections()),
  };
}
