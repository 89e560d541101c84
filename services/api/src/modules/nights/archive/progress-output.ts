import { SECOND_MS } from '@nightdome/contracts';
import type { Archive } from './scan-archive.ts';

export type ProgressListener = (doneCount: number, totalCount: number) => void;

/** Writes a line to standard error at most once a second, and for the last frame. */
export function createProgressPrinter(verb: string): ProgressListener {
  let printedAtMs = performance.now();
  return (doneCount, totalCount) => {
    if (doneCount < totalCount && performance.now() - printedAtMs < SECOND_MS) return;
    printedAtMs = performance.now();
    console.error(`${verb} ${doneCount} of ${totalCount} files`);
  };
}

export function printScanSummary({ frames, ambiguousFiles }: Archive, timeZone: string): void {
  console.error(`Found ${frames.length} frames; local times are read in ${timeZone}`);
  if (ambiguousFiles.length === 0) return;
  console.error(
    `warning: ${ambiguousFiles.length} frames from ${ambiguousFiles[0]} on lie in the hour that a ` +
      'clock change repeats, and their modification times match neither pass; the first is assumed',
  );
}
