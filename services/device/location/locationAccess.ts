import { ActivityAction } from 'expo-intent-launcher';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { openSystemSettings } from '../openSystemSettings';
import type { LocationAccess } from './location';
import { lacksPlayServices } from './playServices';

const ANDROID_13 = 33;

export async function locationAccess(): Promise<LocationAccess> {
  // The switch comes first: while it is off, iOS reports the permission as refused.
  if (!(await hasServicesEnabledAsync())) return 'location_off';

  const { status, android, ios } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED) return 'not_asked';
  if (status === PermissionStatus.DENIED) return 'permission_refused';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate_only';
  if (await lacksPlayServices()) return 'no_play_services';
  return 'granted';
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  const before = await locationAccess();
  // No prompt can change these, and on Android any prompt sends the app to the background.
  if (['granted', 'location_off', 'no_play_services'].includes(before)) return before;

  await requestForegroundPermissionsAsync();
  const after = await locationAccess();
  if (after === 'granted' && Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    // Tracking runs either way, but without this the driver cannot see its notice.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return after;
}

export function openLocationSettings(problem: LocationAccess): Promise<void> {
  switch (problem) {
    case 'location_off':
      return openSystemSettings(ActivityAction.LOCATION_SOURCE_SETTINGS);
    case 'no_play_services':
      return openSystemSettings(ActivityAction.MANAGE_ALL_APPLICATIONS_SETTINGS);
    default:
      return Linking.openSettings();
  }
}
