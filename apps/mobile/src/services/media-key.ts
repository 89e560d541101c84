import { useSessionStore } from '../stores/session-store.ts';

const SIGNATURE_PARAMETER_PATTERN = /^(audience|expires|signature)=/;

/** Identifies a media file per user, independently of the expiring signature in `url`. */
export function buildMediaKey(url: string): string {
  const [path, query = ''] = url.replace(/^https?:\/\/[^/]+/, '').split('?');
  const parameters = query
    .split('&')
    .filter((parameter) => parameter !== '' && !SIGNATURE_PARAMETER_PATTERN.test(parameter));
  return [`${useSessionStore.getState().userId ?? 'visitor'}${path}`, ...parameters].join('&');
}
