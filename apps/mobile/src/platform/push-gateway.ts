import type { PushMessage } from '@nightdome/contracts';

export interface PushGateway {
  /** Starts delivery for the user's `pushToken`; null stops it. */
  register(token: string | null): void;
  /** Returns the function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
