import type { Clipboard } from '@nightdome/mobile/platform/clipboard.ts';
import copyToClipboard from 'copy-to-clipboard';

/** The library also works on plain HTTP origins, which have no `navigator.clipboard`. */
export const browserClipboard: Clipboard = {
  copyText: async (text) => copyToClipboard(text),
};
