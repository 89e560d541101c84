import express from 'express';
import { startHttpListener } from '../http-listener.ts';
import { type PublishedImage, sendPublishedImage } from './published-image.ts';

const IMAGE_PATH = '/current/image.jpg';

export interface TypeBCamera {
  /** An HTML page, which owners often enter in place of `imageUrl`. */
  pageUrl: string;
  imageUrl: string;
  publishImage(bytes: Buffer, modifiedAtMs: number): void;
  close(): Promise<void>;
}

/** Serves one image at a fixed URL, as Allsky does; 404 before the first `publishImage`. */
export async function startTypeBCamera(preferredPort = 0): Promise<TypeBCamera> {
  let image: PublishedImage | null = null;
  const app = express()
    .get('/', (_request, response) => {
      response.send(`<!doctype html><title>Allsky</title><img src="${IMAGE_PATH}" alt="Sky">`);
    })
    .get(IMAGE_PATH, (_request, response) => sendPublishedImage(response, image));
  const { url, close } = await startHttpListener(app, preferredPort);
  return {
    pageUrl: `${url}/`,
    imageUrl: url + IMAGE_PATH,
    publishImage(bytes, modifiedAtMs) {
      image = { bytes, modifiedAtMs };
    },
    close,
  };
}
