import { formatTimestamp } from '@nightdome/contracts';
import express from 'express';
import { startHttpListener } from '../http-listener.ts';
import { type PublishedImage, sendPublishedImage } from './published-image.ts';

const BASE_PATH = '/indi-allsky';

export interface TypeACamera {
  baseUrl: string;
  publishImage(bytes: Buffer, modifiedAtMs: number): void;
  close(): Promise<void>;
}

/** indi-allsky's name for a frame, on a computer whose time zone is UTC. */
export function formatFrameFileName(timeMs: number): string {
  const digits = formatTimestamp(timeMs).replace(/\D/g, '');
  return `ccd1_${digits.slice(0, 8)}_${digits.slice(8, 14)}.jpg`;
}

/** The web views of indi-allsky that the server polls. See `sync-api-client.ts` for uploads. */
export async function startTypeACamera(preferredPort = 0): Promise<TypeACamera> {
  let image: PublishedImage | null = null;
  const app = express()
    .get(BASE_PATH, (_request, response) => {
      response.send('<!doctype html><title>indi-allsky</title>');
    })
    .get(`${BASE_PATH}/latestimage`, (_request, response) => {
      if (image) response.redirect(`images/${formatFrameFileName(image.modifiedAtMs)}`);
      else response.sendStatus(500);
    })
    .get(`${BASE_PATH}/images/:fileName`, (_request, response) =>
      sendPublishedImage(response, image),
    );
  const { url, close } = await startHttpListener(app, preferredPort);
  return {
    baseUrl: url + BASE_PATH,
    publishImage(bytes, modifiedAtMs) {
      image = { bytes, modifiedAtMs };
    },
    close,
  };
}
