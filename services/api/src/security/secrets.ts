import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;

/** Random identifier that is safe in URLs and on case-insensitive file systems. */
export function generateId(): string {
  return randomBytes(10).toString('hex');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The stored form of a token from `generateToken`. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** HMAC of `values`. `purpose` keeps a signature from being valid in another context. */
export function signValues(secretKey: string, purpose: string, ...values: unknown[]): string {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}

export function isSecretEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

function deriveEncryptionKey(secretKey: string): Buffer {
  return Buffer.from(signValues(secretKey, 'encryption'), 'base64url');
}

/** Returns `nonce.ciphertext.tag` in base64url. */
export function encryptSecret(secretKey: string, plaintext: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(secretKey), nonce);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return [nonce, ciphertext, cipher.getAuthTag()]
    .map((part) => part.toString('base64url'))
    .join('.');
}

export function decryptSecret(secretKey: string, encrypted: string): string {
  const [nonce, ciphertext, tag] = encrypted
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, deriveEncryptionKey(secretKey), nonce).setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
