import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { ReaderProfile } from '../bluetooth/bluetooth';
import { NO_API_ADDRESS, parseApiAddress } from './apiAddress';

/** What app.config.ts writes into a build. */
export interface BuildExtra {
  apiUrl: string;
  readerProfile?: ReaderProfile;
  platformsWithMapKey: string[];
}

export function readBuildSettings() {
  const extra: Partial<BuildExtra> = Constants.expoConfig?.extra ?? {};
  const apiUrl = parseApiAddress(extra.apiUrl);
  if (!apiUrl) throw new Error(NO_API_ADDRESS);
  return {
    apiUrl,
    readerProfile: extra.readerProfile,
    hasMapKey: extra.platformsWithMapKey?.includes(Platform.OS) ?? false,
  };
}
