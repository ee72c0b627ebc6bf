import {
  getBatteryLevelAsync,
  isBatteryOptimizationEnabledAsync,
  isLowPowerModeEnabledAsync,
} from 'expo-battery';
import { ActivityAction } from 'expo-intent-launcher';

import { openSystemSettings } from '../openSystemSettings';
import type { Battery } from './battery';

export const phoneBattery: Battery = {
  async state() {
    const [level, saverOn, optimised] = await Promise.all([
      getBatteryLevelAsync(),
      isLowPowerModeEnabledAsync(),
      isBatteryOptimizationEnabledAsync(),
    ]);
    return {
      percent: level < 0 ? null : Math.round(level * 100),
      restricted: saverOn || optimised,
    };
  },

  async openSettings() {
    const saverOn = await isLowPowerModeEnabledAsync();
    await openSystemSettings(
      saverOn
        ? ActivityAction.BATTERY_SAVER_SETTINGS
        : ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
    );
  },
};
