import { httpUrlSchema } from '@nightdome/contracts';
import { z } from 'zod';

/** Accepts a bare host, or any link copied from the browser app, and yields the server's base URL. */
export const serverUrlSchema = z
  .string()
  .trim()
  .transform((text) => (/^[a-z]+:\//i.test(text) ? text : `https://${text}`))
  .pipe(httpUrlSchema)
  .transform((url) =>
    url
      .replace(/^https?/i, (scheme) => scheme.toLowerCase())
      .replace(/[?#].*$/, '')
      .replace(/([^/])\/app(\/.*)?$/, '$1')
      .replace(/\/+$/, ''),
  );
