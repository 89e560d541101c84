import { Router } from 'express';
import type { MailInbox } from '../stand-ins/mail-inbox.ts';
import { type ConsoleContent, renderConsolePage, renderInboxPage } from './console-page.ts';

export function createConsoleRouter(inbox: MailInbox, content: ConsoleContent): Router {
  const router = Router()
    .get('/', (_request, response) => response.send(renderConsolePage(content)))
    .get('/inbox', (_request, response) => response.send(renderInboxPage(inbox.messages)))
    .get('/inbox.json', (_request, response) => response.json(inbox.messages))
    .get('/console.css', (_request, response) =>
      response.sendFile('console.css', { root: import.meta.dirname }),
    );
  if (content.fakeCamera?.handler) router.use('/fake-camera', content.fakeCamera.handler);
  return router;
}
