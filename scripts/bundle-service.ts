/**
 * Bundles a service with its workspace packages into `dist/`. Other dependencies stay external.
 * Usage: tsx bundle-service.ts <output name>=<entry file>...
 */
import { rmSync } from 'node:fs';
import { build, type Plugin } from 'esbuild';

const externalDependencies: Plugin = {
  name: 'external-dependencies',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@nightdome/') ? null : { external: true },
    );
  },
};

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: Object.fromEntries(process.argv.slice(2).map((entry) => entry.split('='))),
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  plugins: [externalDependencies],
});
