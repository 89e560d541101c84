import path from 'node:path';

// This module runs from `src/` or, bundled, from `dist/`; both are one level below the package.
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');
export const WEB_APP_DIRECTORY = path.join(import.meta.dirname, '../../../apps/web/dist');
export const WORKER_FILE = path.join(import.meta.dirname, 'worker.js');
