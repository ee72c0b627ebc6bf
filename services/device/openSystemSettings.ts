import { type ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** iOS opens only the app's own page, which also serves where an Android maker left a page out. */
export async function openSystemSettings(androidPage: ActivityAction): Promise<void> {
  if (Platform.OS !== 'android') return Linking.openSettings();
  await startActivityAsync(androidPage).catch(() => Linking.openSettings());
}
