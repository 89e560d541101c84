/**
 * Compiles each AssemblyScript file in `assembly/` to a module in `src/kernels/generated/` that
 * holds the WebAssembly binary, so that bundlers need no asset handling.
 * Usage: tsx scripts/compile-kernels.ts [kernel name]...
 */
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import asc from 'assemblyscript/asc';

const packageDirectory = path.dirname(import.meta.dirname);
const sourceDirectory = path.join(packageDirectory, 'assembly');
const outputDirectory = path.join(packageDirectory, 'src/kernels/generated');
const COMPILER_OPTIONS =
  '-O3 --enable simd --runtime stub --noAssert --importMemory --noExportMemory -o kernel.wasm';

const fileNames =
  process.argv.length > 2
    ? process.argv.slice(2).map((name) => `${name}.ts`)
    : readdirSync(sourceDirectory).filter((name) => name.endsWith('.ts'));

mkdirSync(outputDirectory, { recursive: true });
for (const fileName of fileNames) {
  const { error, stderr } = await asc.main(
    [fileName, '--baseDir', sourceDirectory, ...COMPILER_OPTIONS.split(' ')],
    {
      writeFile: (_name, binary) =>
        writeFileSync(
          path.join(outputDirectory, fileName),
          `export const WASM_BASE64: string = '${Buffer.from(binary).toString('base64')}';\n`,
        ),
    },
  );
  if (error) throw new Error(`Cannot compile assembly/${fileName}:\n${stderr.toString()}`);
}
