import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';

import { isAndroid } from './system';

export const APP_PAGE = 'app';

/** iOS can open only the app's own page. */
export const systemPage = (action: string) => (isAndroid ? `android.settings.${action}` : APP_PAGE);

export function openedPage(): string | undefined {
  if (jest.mocked(Linking.openSettings).mock.lastCall) return APP_PAGE;
  return jest.mocked(startActivityAsync).mock.lastCall?.[0];
}
