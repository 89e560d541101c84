import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, ShareOutcome, ShareSheet } from '../share-sheet.ts';
import { downloadToPath, removePath } from './files.ts';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

async function shareFile(
  { fileName, mimeType }: SharedFile,
  writeContent: (path: string) => Promise<unknown>,
): Promise<ShareOutcome> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  await removePath(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await writeContent(path);
  return openShareSheet({ url: `file://${path}`, type: mimeType });
}

export const nativeShareSheet: ShareSheet = {
  shareMedia: (media) => shareFile(media, (path) => downloadToPath(media.url, path)),
  shareTextFile: (file) => shareFile(file, (path) => writeFile(path, file.text, 'utf8')),
  shareLink: openShareSheet,
};
