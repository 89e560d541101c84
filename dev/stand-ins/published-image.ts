import type { Response } from 'express';

export interface PublishedImage {
  bytes: Buffer;
  modifiedAtMs: number;
}

/** Replies as a static file server. Express adds the ETag and answers conditional requests. */
export function sendPublishedImage(response: Response, image: PublishedImage | null): void {
  if (!image) {
    response.sendStatus(404);
    return;
  }
  const lastModified = new Date(image.modifiedAtMs).toUTCString();
  response.type('jpeg').set({ 'Cache-Control': 'no-cache', 'Last-Modified': lastModified });
  response.send(image.bytes);
}
