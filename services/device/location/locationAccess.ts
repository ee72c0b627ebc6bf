import { ActivityAction } from 'expo-intent-launcher';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import { openSystemSettings } from '../openSystemSettings';
import type { LocationAccess } from './location';

export async function locationAccess(): Promise<LocationAccess> {
  // The switch comes first: while it is off, iOS reports the permission as refused.
  if (!(await hasServicesEnabledAsync())) return 'location_off';

  const { status, android, ios } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED) return 'not_asked';
  if (status === PermissionStatus.DENIED) return 'permission_refused';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate_only';
  return 'granted';
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  const before = await locationAccess();
  // No prompt can change these, and on Android any prompt sends the app to the background.
  if (before === 'granted' || before === 'location_off') return before;

  await requestForegroundPermissionsAsync();
  return locationAccess();
}

export const openLocationSettings = (problem: LocationAccess): Promise<void> =>
  problem === 'location_off'
    ? openSystemSettings(ActivityAction.LOCATION_SOURCE_SETTINGS)
    : Linking.openSettings();
