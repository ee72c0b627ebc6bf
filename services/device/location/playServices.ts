import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';

import { DAY, SECOND } from '../../../domain/time';
import { waitAtMost } from '../waitAtMost';

const REFUSAL_COMES_WITHIN = 2 * SECOND;

export const isPlayServicesRefusal = (error: unknown) =>
  /LocationServices\.API is not available/.test(String(error));

let found = false;

/** expo-location passes on Google's refusal only when it is asked for one position. */
export async function lacksPlayServices(): Promise<boolean> {
  if (Platform.OS !== 'android' || found) return false;
  try {
    // Here `timeInterval` is the age allowed, so any cached position answers at once.
    const position = getCurrentPositionAsync({
      accuracy: Accuracy.Lowest,
      timeInterval: DAY,
      mayShowUserSettingsDialog: false,
    });
    // Silence means that the provider is there, and searching.
    await waitAtMost(REFUSAL_COMES_WITHIN, position);
    found = true;
    return false;
  } catch (error) {
    return isPlayServicesRefusal(error);
  }
}
