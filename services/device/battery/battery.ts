export interface BatteryState {
  percent: number | null;
  /** Battery saver or optimisation is on, and may stop tracking. */
  restricted: boolean;
}

export interface Battery {
  state(): Promise<BatteryState>;
  openSettings(): Promise<void>;
}
