/** Keeps the screen on. */
export interface KeepAwake {
  setEnabled: (isEnabled: boolean) => Promise<void>;
}
