import { constants, openSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';

/** The positive numeric values of one frame, by libcamera control name. Any may be absent. */
export type FrameMetadata = Map<string, number>;

export interface MetadataPipe {
  /** The argument for `--metadata`. */
  filePath: string;
  readRecord(): Promise<FrameMetadata>;
  close(): Promise<void>;
}

/**
 * Opens a FIFO for `--metadata-format txt`, whose records are `Key=value` lines and an empty line.
 * A regular file would grow all night, and a child cannot open Node's stdio sockets by path.
 */
export async function openMetadataPipe(signal: AbortSignal): Promise<MetadataPipe> {
  const directory = await mkdtemp(path.join(tmpdir(), 'nightdome-'));
  const filePath = path.join(directory, 'metadata');
  await execa('mkfifo', [filePath]);
  // Opened for writing too, the FIFO neither blocks nor ends before the writer opens it.
  const socket = new Socket({ fd: openSync(filePath, constants.O_RDWR), writable: false });
  const lines = createInterface({ input: socket, signal })[Symbol.asyncIterator]();
  return {
    filePath,
    async readRecord() {
      const metadata: FrameMetadata = new Map();
      for (let line = await lines.next(); line.value; line = await lines.next()) {
        const [name, text] = line.value.split('=');
        const value = Number(text);
        if (value > 0 && Number.isFinite(value)) metadata.set(name, value);
      }
      return metadata;
    },
    async close() {
      socket.destroy();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
