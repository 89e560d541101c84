import path from 'node:path';
import express, { Router } from 'express';

/** Serves the browser app under `/app/`. Every path that is not a file is a screen of the app. */
export function createWebAppRouter(directory: string): Router {
  const serveAssets = express.static(path.join(directory, 'assets'), {
    fallthrough: false,
    immutable: true,
    maxAge: '1y',
  });
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app/assets', serveAssets)
    .use('/app', express.static(directory))
    .get('/app/*screen', (_request, response) =>
      response.sendFile('index.html', { root: directory }),
    );
}
