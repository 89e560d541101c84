import { readdirSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';

const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|tiff?|webp)$/i;
/** Hidden entries, and the previews and recycle bins of network drives. */
const SYSTEM_ENTRY_PATTERN = /^[.@#$]|^lost\+found$/;
/** What Allsky and indi-allsky keep beside the frames. */
const DERIVED_DIRECTORY_PATTERN = /^(thumb(nail)?|keogram|startrail|panorama|dark|export)s?$/i;
const DERIVED_FILE_PATTERN =
  /thumb|keogram|startrail|panorama|^(raw|dark|bpm)_ccd|^(latest|(liveview-)?image|allsky-\d{8})\./i;

/** Orders `frame9` before `frame10`. */
export const compareFileNames = new Intl.Collator('en', { numeric: true }).compare;

/** The frames under `directory` as relative paths, in natural order of their names. */
export function listFrameFiles(directory: string): string[] {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a directory`);
  }
  const files: string[] = [];
  const visitedDirectories = new Set<string>();
  const visitDirectory = (relativePath: string): void => {
    const realPath = realpathSync(path.join(directory, relativePath));
    if (visitedDirectories.has(realPath)) return;
    visitedDirectories.add(realPath);
    for (const name of readdirSync(realPath)) {
      if (SYSTEM_ENTRY_PATTERN.test(name) || DERIVED_DIRECTORY_PATTERN.test(name)) continue;
      if (IMAGE_EXTENSION_PATTERN.test(name)) {
        if (!DERIVED_FILE_PATTERN.test(name)) files.push(path.join(relativePath, name));
      } else if (statSync(path.join(realPath, name), { throwIfNoEntry: false })?.isDirectory()) {
        visitDirectory(path.join(relativePath, name));
      }
    }
  };
  visitDirectory('');
  if (files.length === 0) {
    throw new Error(
      `${directory} contains no JPEG, PNG, TIFF or WebP files other than thumbnails and products`,
    );
  }
  return files.sort(compareFileNames);
}
