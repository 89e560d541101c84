import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  createSatellites,
  getBrightestPossibleMagnitude,
  omitDockedObjects,
  type OrbitFileContent,
  parseOrbitFile,
  type Satellite,
} from '@nightdome/astronomy';
import { sort } from 'd3-array';
import writeFileAtomic from 'write-file-atomic';
import { readOrbitFileText } from './read-orbit-file.ts';

/** Excludes hidden files and the temporary files of a download in progress. */
const FILE_NAME_PATTERN = /^[^.].*\.(csv|tsv|json|tle|2le|3le|txt)$/i;
/** A version that repeats less than this start of the previous one, and no more, was cut off. */
const MIN_COMPLETE_FRACTION = 0.9;

export interface RejectedFile {
  file: string;
  cause: string;
}

interface FileEntry {
  /** Changes whenever the file is rewritten or replaced. */
  signature: string;
  content: OrbitFileContent | null;
}

/** Detects a file that was cut at a record boundary, which parses without an error. */
function assertNotTruncated(content: OrbitFileContent, previous: OrbitFileContent | null): void {
  const { elementSets } = content;
  const previousSets = previous?.elementSets ?? [];
  const isTruncated =
    elementSets.length < previousSets.length * MIN_COMPLETE_FRACTION &&
    elementSets.every((set, index) => set.NORAD_CAT_ID === previousSets[index].NORAD_CAT_ID);
  if (isTruncated) {
    throw new Error(
      `The file ends after ${elementSets.length} of its previous ${previousSets.length} objects; ` +
        'rename it if that is intended',
    );
  }
}

/**
 * The satellites of the operator's directory. A file that turns invalid keeps its last valid
 * content, which a copy in `backupDirectory` preserves across restarts.
 */
export class ElementsDirectory {
  /** Brightest first. */
  satellites: Satellite[] = [];
  private readonly directory: string;
  private readonly backupDirectory: string;
  private readonly entries = new Map<string, FileEntry>();
  private isUnreadable = false;

  constructor(directory: string, backupDirectory: string) {
    this.directory = directory;
    this.backupDirectory = backupDirectory;
  }

  /** Reads the files that changed. Returns each rejection once; `satellites` is replaced on change. */
  reloadChangedFiles(): RejectedFile[] {
    let signatures: Map<string, string>;
    try {
      signatures = this.readSignatures();
      this.isUnreadable = false;
    } catch (error) {
      const wasReported = this.isUnreadable;
      this.isUnreadable = true;
      return wasReported ? [] : [{ file: this.directory, cause: (error as Error).message }];
    }

    const removedNames = [...this.entries.keys()].filter((name) => !signatures.has(name));
    const changedFiles = [...signatures].filter(
      ([name, signature]) => this.entries.get(name)?.signature !== signature,
    );
    if (removedNames.length + changedFiles.length === 0) return [];

    for (const name of removedNames) {
      this.entries.delete(name);
      rmSync(path.join(this.backupDirectory, name), { force: true });
    }
    const rejectedFiles = changedFiles.flatMap(
      ([name, signature]) => this.loadFile(name, signature) ?? [],
    );
    const contents = [...signatures.keys()].flatMap(
      (name) => this.entries.get(name)?.content ?? [],
    );
    this.satellites = sort(
      omitDockedObjects(createSatellites(contents)),
      getBrightestPossibleMagnitude,
    );
    return rejectedFiles;
  }

  private readSignatures(): Map<string, string> {
    const signatures = new Map<string, string>();
    for (const name of readdirSync(this.directory).sort()) {
      if (!FILE_NAME_PATTERN.test(name)) continue;
      const stats = statSync(path.join(this.directory, name), { throwIfNoEntry: false });
      if (stats?.isFile()) signatures.set(name, `${stats.ino} ${stats.size} ${stats.ctimeMs}`);
    }
    return signatures;
  }

  private readBackup(name: string): OrbitFileContent | null {
    try {
      return parseOrbitFile(readOrbitFileText(path.join(this.backupDirectory, name)));
    } catch {
      return null;
    }
  }

  private loadFile(name: string, signature: string): RejectedFile | null {
    const file = path.join(this.directory, name);
    const previous = this.entries.get(name)?.content ?? this.readBackup(name);
    this.entries.set(name, { signature, content: previous });
    try {
      const text = readOrbitFileText(file);
      const content = parseOrbitFile(text);
      assertNotTruncated(content, previous);
      this.entries.set(name, { signature, content });
      mkdirSync(this.backupDirectory, { recursive: true });
      writeFileAtomic.sync(path.join(this.backupDirectory, name), text);
      return null;
    } catch (error) {
      return { file, cause: (error as Error).message };
    }
  }
}
