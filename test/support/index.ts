export { expect } from '@playwright/test';
export { type AcceptanceServer, API_CREDENTIALS, type TestUser } from './acceptance-server.ts';
export * from './accessibility.ts';
export * from './app-state.ts';
export * from './fixtures.ts';
export * from './screenshots.ts';
