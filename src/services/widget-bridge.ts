export interface WidgetBridge {
  /** Atomically replaces the state file with `stateJson` and requests a redraw. */
  writeState(stateJson: string): Promise<void>;
  /** Deletes the state file and requests a redraw. */
  removeState(): Promise<void>;
}
