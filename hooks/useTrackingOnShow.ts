import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { TrackingState } from '../stores/trackingStore';

const ignoreChanges = () => () => {};

/** Readings come each second, so a screen that is out of sight does not redraw for them. */
export function useTrackingOnShow<Field extends keyof TrackingState>(field: Field) {
  const { tracking } = useServices().stores;
  const subscribe = useIsFocused() ? tracking.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => tracking.getState()[field]);
}
