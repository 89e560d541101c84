/**
 * A per-pixel maximum on disk. A frame raises a few pixels on every page of it, so updating the raw
 * file in place would rewrite it all. The increases go to a journal instead, which has a slot for
 * each chunk and starts with the slots' lengths. A chunk is rewritten when its slot is full.
 *
 * The maximum is idempotent and commutative, and the lengths are written last, so a frame may be
 * interrupted, repeated or late.
 */
import { constants, readSync, writeSync } from 'node:fs';
import type { Frame } from '../frames/frame.ts';
import { reserveScratch } from '../kernels/kernel-runtime.ts';
import { withOpenFile } from './file-access.ts';
import { productKernel } from './product-kernel.ts';

/** Smaller chunks need more system calls, and larger ones leave the CPU cache. */
const CHUNK_BYTES = 256 * 1024;
/** A record takes 20 bytes for 16 samples. */
const MAX_RECORD_BYTES = (CHUNK_BYTES * 20) / 16;
const UPDATE_FLAGS = constants.O_RDWR | constants.O_CREAT;

type Pixels = Frame['pixels'];

interface LayerFile {
  rawDescriptor: number;
  journalDescriptor: number;
  slotLengths: Uint32Array;
}

/** Regions of scratch memory. `source` holds the pixels of chunk `index`. */
interface Chunk {
  index: number;
  source: Uint8Array;
  target: Uint8Array;
  records: Uint8Array;
}

function forEachChunk(pixels: Pixels, processChunk: (chunk: Chunk) => void): void {
  for (let index = 0; index * CHUNK_BYTES < pixels.length; index++) {
    const samples = pixels.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const [source, target, records] = reserveScratch(
      samples.length,
      samples.length,
      MAX_RECORD_BYTES,
    );
    source.set(samples);
    processChunk({ index, source, target, records });
  }
}

function withLayerFile(
  layerPath: string,
  rawFlags: number,
  pixels: Pixels,
  operation: (file: LayerFile) => void,
): void {
  withOpenFile(`${layerPath}.raw`, rawFlags, (rawDescriptor) =>
    withOpenFile(`${layerPath}.journal`, UPDATE_FLAGS, (journalDescriptor) => {
      const slotLengths = new Uint32Array(Math.ceil(pixels.length / CHUNK_BYTES));
      readSync(journalDescriptor, slotLengths, { position: 0 });
      operation({ rawDescriptor, journalDescriptor, slotLengths });
    }),
  );
}

/** A full disk first causes a short write, and only then an error. */
function writeBytes(descriptor: number, bytes: Uint8Array, position: number): void {
  for (let offset = 0; offset < bytes.length;) {
    offset += writeSync(descriptor, bytes, offset, bytes.length - offset, position + offset);
  }
}

function getSlotPosition(index: number): number {
  return (index + 1) * CHUNK_BYTES;
}

/** Bytes past the end of the file are black. */
function readRawChunk({ rawDescriptor }: LayerFile, { index, target }: Chunk): void {
  target.fill(0, readSync(rawDescriptor, target, { position: index * CHUNK_BYTES }));
}

function applySlot(
  { journalDescriptor, slotLengths }: LayerFile,
  { index, target, records }: Chunk,
): void {
  const slot = records.subarray(0, slotLengths[index]);
  const byteCount = readSync(journalDescriptor, slot, { position: getSlotPosition(index) });
  productKernel.applyIncreases(target.byteOffset, target.length, records.byteOffset, byteCount);
}

function applySource({ source, target }: Chunk): void {
  productKernel.accumulateMaximum(target.byteOffset, source.byteOffset, target.length);
}

/** Raises the layer at `layerPath`, which has no extension, to `pixels`. */
export function addToLayerFile(layerPath: string, pixels: Pixels): void {
  withLayerFile(layerPath, UPDATE_FLAGS, pixels, (file) => {
    const { rawDescriptor, journalDescriptor, slotLengths } = file;
    forEachChunk(pixels, (chunk) => {
      const { index, source, target, records } = chunk;
      readRawChunk(file, chunk);
      const byteCount = productKernel.collectIncreases(
        target.byteOffset,
        source.byteOffset,
        target.length,
        records.byteOffset,
      );
      if (slotLengths[index] + byteCount <= target.length) {
        const position = getSlotPosition(index) + slotLengths[index];
        writeBytes(journalDescriptor, records.subarray(0, byteCount), position);
        slotLengths[index] += byteCount;
      } else {
        applySlot(file, chunk);
        applySource(chunk);
        writeBytes(rawDescriptor, target, index * CHUNK_BYTES);
        slotLengths[index] = 0;
      }
    });
    writeBytes(journalDescriptor, new Uint8Array(slotLengths.buffer), 0);
  });
}

/** Raises `maximum` to the layer at `layerPath`. */
export function mergeLayerFile(maximum: Pixels, layerPath: string): void {
  withLayerFile(layerPath, constants.O_RDONLY, maximum, (file) =>
    forEachChunk(maximum, (chunk) => {
      readRawChunk(file, chunk);
      applySlot(file, chunk);
      applySource(chunk);
      maximum.set(chunk.target, chunk.index * CHUNK_BYTES);
    }),
  );
}

/** Raises `maximum` to `pixels`. */
export function mergePixels(maximum: Pixels, pixels: Pixels): void {
  forEachChunk(pixels, (chunk) => {
    const samples = maximum.subarray(chunk.index * CHUNK_BYTES, (chunk.index + 1) * CHUNK_BYTES);
    chunk.target.set(samples);
    applySource(chunk);
    samples.set(chunk.target);
  });
}
