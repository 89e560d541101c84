/**
 * All SIMD kernels of a thread share one linear memory as scratch space. A caller reserves
 * regions, copies its input in, runs a kernel and copies the result out, with no `await` between.
 * Kernels take byte offsets and must declare no static data.
 */
const PAGE_BYTES = 65_536;
/** Regions are aligned and padded, so a kernel may access one vector group past the end. */
const PADDING_BYTES = 64;

const memory = new WebAssembly.Memory({ initial: 1 });

/** A kernel that keeps data between calls brings its own `kernelMemory`. */
export function instantiateKernel<Exports>(wasmBase64: string, kernelMemory = memory): Exports {
  const module = new WebAssembly.Module(Buffer.from(wasmBase64, 'base64'));
  return new WebAssembly.Instance(module, { env: { memory: kernelMemory } }).exports as Exports;
}

/** Returns one region of each size. The next call invalidates them. */
export function reserveScratch(...byteCounts: number[]): Uint8Array[] {
  let endOffset = PADDING_BYTES;
  const offsets = byteCounts.map((byteCount) => {
    const offset = endOffset;
    endOffset += (Math.ceil(byteCount / PADDING_BYTES) + 1) * PADDING_BYTES;
    return offset;
  });
  const missingBytes = endOffset - memory.buffer.byteLength;
  if (missingBytes > 0) memory.grow(Math.ceil(missingBytes / PAGE_BYTES));
  return offsets.map((offset, index) => new Uint8Array(memory.buffer, offset, byteCounts[index]));
}
