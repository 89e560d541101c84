import { formatLabelPayload } from '@nightdome/contracts';
import escapeHtml from 'escape-html';
import encodeQr from 'qr';
import type { DevFakeCamera } from '../dev-context.ts';
import type { LiveCamera } from '../scenes/live-cameras.ts';
import type { InboxMessage } from '../stand-ins/mail-inbox.ts';

const INBOX_REFRESH_S = 4;

export interface ConsoleContent {
  demoEmail: string;
  cameras: readonly LiveCamera[];
  fakeCamera: DevFakeCamera | null;
}

function renderDocument(body: string, head = ''): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Nightdome development console</title>
    <link rel="icon" href="data:,"><link rel="stylesheet" href="/dev/console.css">${head}${body}`;
}

function renderDefinitions(entries: [string, string][]): string {
  const rows = entries.map(
    ([term, value]) => `<dt>${escapeHtml(term)}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return `<dl>${rows.join('')}</dl>`;
}

function renderFakeCamera({ label, details }: DevFakeCamera): string {
  const values = { 'Device ID': label.deviceId, 'Pairing code': label.pairingCode, ...details };
  return `<section><h2>Fake camera</h2><p>Choose Pair camera in the app.</p>
    <div role="img" aria-label="Pairing QR code">${encodeQr(formatLabelPayload(label), 'svg')}</div>
    ${renderDefinitions(Object.entries(values))}</section>`;
}

function renderMessage({ to, subject, text, signInCode, receivedAtMs }: InboxMessage): string {
  const receivedAt = new Date(receivedAtMs).toLocaleTimeString('en-GB');
  const content = signInCode
    ? `<code>${signInCode}</code>`
    : `<strong>${escapeHtml(subject)}</strong><pre>${escapeHtml(text)}</pre>`;
  return `<article><p>${receivedAt} to ${escapeHtml(to)}</p>${content}</article>`;
}

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  return renderDocument(
    messages.map(renderMessage).join('') || '<p>No mail yet.</p>',
    `<meta http-equiv="refresh" content="${INBOX_REFRESH_S}">`,
  );
}

export function renderConsolePage({ demoEmail, cameras, fakeCamera }: ConsoleContent): string {
  const sources = cameras.flatMap(({ scene, sourceUrl }): [string, string][] => {
    const caption = scene.transport === 'imageUrl' ? 'Type B image URL' : 'Type A base URL';
    return sourceUrl
      ? [[`${caption} (${scene.name}: ${scene.site.lat}, ${scene.site.lon})`, sourceUrl]]
      : [];
  });
  return renderDocument(`<main>
    <header><h1>Development console</h1>
      <p><a href="/app/">Open Nightdome</a> and sign in as <b>${escapeHtml(demoEmail)}</b>.
      Any other address starts an empty account.</p></header>
    <section><h2>Inbox</h2><iframe title="Inbox" src="/dev/inbox"></iframe></section>
    ${fakeCamera ? renderFakeCamera(fakeCamera) : ''}
    <section><h2>Stand-in cameras</h2>
      <p>These addresses also work in Add existing camera, with any API user and key.</p>
      ${renderDefinitions(sources)}</section></main>`);
}
