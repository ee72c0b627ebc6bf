import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import { DAY, SECOND } from '../../../domain/time';
import { waitAtMost } from '../waitAtMost';

const REFUSAL_COMES_WITHIN = 2 * SECOND;
const API_UNAVAILABLE = /LocationServices\.API is not available/;

let found: boolean | undefined;

async function probe(): Promise<void> {
  try {
    // Here `timeInterval` is the age allowed, so any cached position answers at once.
    await getCurrentPositionAsync({
      accuracy: Accuracy.Lowest,
      timeInterval: DAY,
      mayShowUserSettingsDialog: false,
    });
    found = true;
  } catch (error) {
    found = !API_UNAVAILABLE.test(String(error));
  }
}

/**
 * Without Google Play services, expo-location starts tracking without complaint and delivers
 * nothing. Only a request for one position passes on Google's refusal. Needs location permission.
 */
export async function hasPlayServices(): Promise<boolean> {
  if (!found) await waitAtMost(REFUSAL_COMES_WITHIN, probe());
  // Silence means that the provider is there, and searching.
  found ??= true;
  return found;
}
