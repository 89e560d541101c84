/** A browser without a share sheet downloads a file and copies a link. */
export type ShareOutcome = 'shared' | 'downloaded' | 'copied' | 'cancelled';

export interface SharedFile {
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Downloads the absolute `url` and shares the file, so that the signed URL stays private. */
  shareMedia(media: SharedFile & { url: string }): Promise<ShareOutcome>;
  shareTextFile(file: SharedFile & { text: string }): Promise<ShareOutcome>;
  shareLink(link: { url: string; title: string }): Promise<ShareOutcome>;
}
