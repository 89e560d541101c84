import { EventEmitter } from 'node:events';
import type { Response } from 'express';

/** Parks requests until something happens for their key. */
export class LongPollHub {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly shutdownSignal: AbortSignal;

  constructor(shutdownSignal: AbortSignal) {
    this.shutdownSignal = shutdownSignal;
    shutdownSignal.addEventListener('abort', () => {
      for (const key of this.emitter.eventNames()) this.emitter.emit(key);
    });
  }

  /** Safe inside a transaction: the waiting requests resume after it has ended. */
  notifyKey(key: string): void {
    this.emitter.emit(key);
  }

  /** Resolves on `notifyKey(key)`, after `timeoutMs`, when the client disconnects, or at shutdown. */
  async waitForKey(key: string, timeoutMs: number, response: Response): Promise<void> {
    if (this.shutdownSignal.aborted) return;
    await new Promise<void>((resolve) => {
      const finishWaiting = (): void => {
        clearTimeout(timer);
        this.emitter.off(key, finishWaiting);
        response.off('close', finishWaiting);
        resolve();
      };
      const timer = setTimeout(finishWaiting, timeoutMs);
      this.emitter.on(key, finishWaiting);
      response.on('close', finishWaiting);
    });
  }
}
