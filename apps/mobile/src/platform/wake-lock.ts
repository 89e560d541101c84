export interface WakeLock {
  /** Keeps the display on until the returned function is called. */
  acquire(): () => void;
}
