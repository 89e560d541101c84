import { MINUTE_MS } from '@nightdome/contracts';
import type {
  SharedFile,
  ShareOutcome,
  ShareSheet,
} from '@nightdome/mobile/platform/share-sheet.ts';
import { browserClipboard } from './clipboard.ts';
import { downloadBlob } from './download-blob.ts';

/** Resolves to null if the browser cannot share `data`, or the user activation has expired. */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!navigator.canShare?.(data)) return null;
  return navigator.share(data).then(
    () => 'shared',
    (error: DOMException) => (error.name === 'AbortError' ? 'cancelled' : null),
  );
}

function saveFile(file: File): ShareOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return 'downloaded';
}

async function shareFile(
  content: Blob | string,
  { fileName, mimeType }: SharedFile,
): Promise<ShareOutcome> {
  const file = new File([content], fileName, { type: mimeType });
  return (await openShareSheet({ files: [file] })) ?? saveFile(file);
}

async function copyLink(url: string): Promise<ShareOutcome> {
  if (!(await browserClipboard.copyText(url))) throw new Error('Clipboard write was refused');
  return 'copied';
}

export const browserShareSheet: ShareSheet = {
  shareMedia: async (media) => shareFile(await downloadBlob(media.url), media),
  shareTextFile: (file) => shareFile(file.text, file),
  shareLink: async (link) => (await openShareSheet(link)) ?? copyLink(link.url),
};
