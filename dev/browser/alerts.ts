import { createStore } from 'zustand';

import type { Alerts } from '../../services/device/alerts/alerts';

export type AlertKind = Parameters<Alerts['haptic']>[0] | 'chime' | 'alarm';

export interface AlertTally extends Record<AlertKind, number> {
  screenKeptOn: boolean;
}

/** A browser cannot vibrate, so alerts are counted, for the desk to show and tests to read. */
export function createAlerts() {
  const tally = createStore<AlertTally>(() => ({
    tap: 0,
    success: 0,
    error: 0,
    chime: 0,
    alarm: 0,
    screenKeptOn: false,
  }));
  const count = (kind: AlertKind) => tally.setState((counts) => ({ [kind]: counts[kind] + 1 }));

  const alerts: Alerts = {
    haptic: count,
    chime: () => count('chime'),
    alarm: () => count('alarm'),
    keepScreenOn: (screenKeptOn) => tally.setState({ screenKeptOn }),
  };

  return { alerts, tally };
}
