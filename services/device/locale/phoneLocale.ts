import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Locale } from './locale';

export function phoneLocale(): Locale {
  const [{ languageTag, measurementSystem, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  // Before Android 9 the library looks for a region "UK", and so calls Britain metric.
  const britishAndroid = Platform.OS === 'android' && regionCode === 'GB';
  return {
    languageTag,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk' || britishAndroid,
    uses24HourClock: uses24hourClock,
  };
}
