export { expect } from '@playwright/test';
export * from './accessibility.ts';
export * from './app-state.ts';
export * from './fixtures.ts';
export * from './screenshots.ts';
