import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../clipboard.ts';

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    NativeClipboard.setString(text);
    return true;
  },
};
