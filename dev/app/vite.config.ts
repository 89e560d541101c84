import { defineConfig } from 'vite';
import createProductionConfig from '../../apps/web/vite.config.ts';

export default defineConfig((environment) => ({
  ...createProductionConfig(environment),
  root: import.meta.dirname,
}));
