/** Feedback never throws: a silent phone must not stop the work. */
export interface Alerts {
  haptic(kind: 'tap' | 'success' | 'error'): void;
  /** A short sound and a buzz, for news the driver must not miss. */
  chime(): void;
  /** A few seconds of siren and strong vibration. */
  alarm(): void;
  keepScreenOn(on: boolean): void;
}
