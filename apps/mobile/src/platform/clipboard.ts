export interface Clipboard {
  /** Resolves to false when the platform refuses. */
  copyText(text: string): Promise<boolean>;
}
