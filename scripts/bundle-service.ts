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
// Entries are built apart, so that a worker thread loads none of the code that only others use.
for (const [out, entryFile] of process.argv.slice(2).map((entry) => entry.split('='))) {
  await build({
    entryPoints: [{ in: entryFile, out }],
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_BANNER },
    define: { __filename: 'import.meta.filename' },
    // Each thread keeps the source in memory, at twice the size if a comment is not Latin-1.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'external',
  });
}
