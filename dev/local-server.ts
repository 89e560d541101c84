import path from 'node:path';
import { parseServerConfig } from '../services/api/src/config.ts';
import { createSmtpMailer } from '../services/api/src/mailer.ts';
import { createServer, type Server, type ServerOptions } from '../services/api/src/server.ts';
import { LOOPBACK_HOST } from './http-listener.ts';

export interface LocalServerOptions extends Omit<ServerOptions, 'config' | 'mailer'> {
  url: string;
  smtpUrl: string;
  secretKey: string;
  /** Parent of the server's data directory and of the orbital elements. */
  dataDirectory: string;
  /** Overrides of the server's environment variables. */
  environment?: NodeJS.ProcessEnv;
}

export function getElementsDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'orbital-elements');
}

/** The production server, configured to reach the stand-ins on loopback. */
export function createLocalServer({
  url,
  smtpUrl,
  secretKey,
  dataDirectory,
  environment,
  ...options
}: LocalServerOptions): Server {
  const config = parseServerConfig({
    HOST: LOOPBACK_HOST,
    PORT: new URL(url).port,
    PUBLIC_URL: url,
    DATA_DIRECTORY: path.join(dataDirectory, 'server'),
    ORBITAL_ELEMENTS_DIRECTORY: getElementsDirectory(dataDirectory),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Nightdome <sky@nightdome.example>',
    SECRET_KEY: secretKey,
    ALLOWED_PRIVATE_NETWORKS: LOOPBACK_HOST,
    MIN_FREE_DISK_MB: '50',
    WORKER_COUNT: '1',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  return createServer({ ...options, config, mailer: createSmtpMailer(config) });
}
