import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { NO_API_ADDRESS, parseApiAddress } from './apiAddress';

/** What app.config.ts writes into a build. */
export interface BuildExtra {
  apiUrl: string;
  platformsWithMapKey: string[];
}

export function readBuildSettings(): { apiUrl: string; hasMapKey: boolean } {
  const extra: Partial<BuildExtra> = Constants.expoConfig?.extra ?? {};
  const apiUrl = parseApiAddress(extra.apiUrl);
  if (!apiUrl) throw new Error(NO_API_ADDRESS);
  return {
    apiUrl,
    hasMapKey: extra.platformsWithMapKey?.includes(Platform.OS) ?? false,
  };
}
