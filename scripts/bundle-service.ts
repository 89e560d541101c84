/**
 * Bundles a service into `dist/`. A few large files start much faster than thousands of small ones.
 * Usage: tsx bundle-service.ts <output name>=<entry file>...
 */
import { rmSync } from 'node:fs';
import { build } from 'esbuild';

/** These load native code or worker files from their own directories. */
const EXTERNAL_PACKAGES = ['better-sqlite3', 'piscina', 'sharp'];
/** Bundled CommonJS packages call `require` for Node's own modules. */
const REQUIRE_BANNER =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: Object.fromEntries(process.argv.slice(2).map((entry) => entry.split('='))),
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: EXTERNAL_PACKAGES,
  banner: { js: REQUIRE_BANNER },
  define: { __filename: 'import.meta.filename' },
});
