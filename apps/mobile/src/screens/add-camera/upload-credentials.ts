/** Web Crypto in a browser; on a phone, the system's generator behind the polyfill. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const USER_SUFFIX_BYTE_COUNT = 4;
/** indi-allsky's own keys have 64 hexadecimal digits. */
const KEY_BYTE_COUNT = 32;

export interface UploadCredentials {
  apiUser: string;
  apiKey: string;
}

function generateHexString(byteCount: number): string {
  const bytes = crypto.getRandomValues(new Uint8Array(byteCount));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function generateUploadCredentials(): UploadCredentials {
  return {
    apiUser: `camera-${generateHexString(USER_SUFFIX_BYTE_COUNT)}`,
    apiKey: generateHexString(KEY_BYTE_COUNT),
  };
}
