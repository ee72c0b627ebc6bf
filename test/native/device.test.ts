import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Battery from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Localization from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Device } from '../../services/device/device';
import { createPhoneDevice } from '../../services/device/phoneDevice';
import { APP_PAGE, openedPage, systemPage } from './phone/settingsPage';
import { isAndroid, setAppState } from './phone/system';
import { runTask } from './phone/tasks';

jest.mock('expo-battery');
jest.mock('expo-localization');

const BUILD = { Manufacturer: 'samsung', Model: 'SM-G556B', Release: '15', osVersion: '18.2' };
jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ ...Platform.constants, ...BUILD });

let device: Device;
beforeEach(() => {
  device = createPhoneDevice('https://binnacle.example');
});

test('the office is told which phone this is', () => {
  expect(device.description).toBe(isAndroid ? 'samsung SM-G556B, Android 15' : 'iPhone, iOS 18.2');
});

describe('storage', () => {
  test('keeps, lists and removes values', async () => {
    await device.storage.set('kept', 'é');
    await device.storage.set('gone', '1');
    await device.storage.remove('gone');
    expect(await device.storage.keys()).toEqual(['kept']);
    expect(await device.storage.get('kept')).toBe('é');
    expect(await device.storage.get('gone')).toBeNull();
  });

  test('reports a failed write', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(device.storage.set('key', 'value')).rejects.toThrow('full');
  });
});

describe('secrets', () => {
  test('are written so that a locked phone can read them, and no other phone', async () => {
    await device.secrets.set('token', 'secret');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('that cannot be read are not reported as missing', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction not allowed'));
    await expect(device.secrets.get('token')).rejects.toThrow('not allowed');
  });
});

describe('network', () => {
  test('probes our own server', () => {
    expect(NetInfo.configure).toHaveBeenCalledWith({
      reachabilityUrl: 'https://binnacle.example/ping',
    });
  });

  test('counts as connected unless the phone has no connection at all', () => {
    const reports: boolean[] = [];
    device.network.watch((connected) => reports.push(connected));
    const [emit] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    for (const isInternetReachable of [null, true, false, true]) {
      emit({ isConnected: true, isInternetReachable } as NetInfoState);
    }
    emit({ isConnected: false, isInternetReachable: null } as NetInfoState);
    expect(reports).toEqual([true, true, true, false]);
  });
});

describe('lifecycle', () => {
  test('reports each return to the front', () => {
    const listener = jest.fn();
    const unsubscribe = device.lifecycle.onForeground(listener);
    setAppState('background');
    setAppState('active');
    unsubscribe();
    setAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a run that the system started is headless until the app is opened', () => {
    expect(device.lifecycle.isHeadless()).toBe(false);
    setAppState('background');
    const { lifecycle } = createPhoneDevice('https://binnacle.example');
    expect([device.lifecycle.isHeadless(), lifecycle.isHeadless()]).toEqual([false, true]);
    setAppState('active');
    expect(lifecycle.isHeadless()).toBe(false);
  });

  test('asks for background runs as often as allowed, and says how each went', async () => {
    const handler = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error());
    device.lifecycle.onBackgroundRun(handler);
    const [taskName, options] = jest.mocked(registerTaskAsync).mock.lastCall!;
    expect(options).toEqual({ minimumInterval: 15 });
    expect(await runTask(taskName)).toBe(BackgroundTaskResult.Success);
    expect(await runTask(taskName)).toBe(BackgroundTaskResult.Failed);
  });
});

describe('battery', () => {
  const battery = jest.mocked(Battery);

  test.each([
    [0.569999, false, false, { percent: 57, restricted: false }],
    [-1, true, false, { percent: null, restricted: true }],
    [0, false, true, { percent: 0, restricted: true }],
  ])('level %d, saver %s, optimised %s is %j', async (level, saver, optimised, state) => {
    battery.getBatteryLevelAsync.mockResolvedValue(level);
    battery.isLowPowerModeEnabledAsync.mockResolvedValue(saver);
    battery.isBatteryOptimizationEnabledAsync.mockResolvedValue(optimised);
    expect(await device.battery.state()).toEqual(state);
  });

  test.each([
    [true, systemPage('BATTERY_SAVER_SETTINGS')],
    [false, systemPage('IGNORE_BATTERY_OPTIMIZATION_SETTINGS')],
  ])('with saver %s, Settings opens at %s', async (saver, page) => {
    battery.isLowPowerModeEnabledAsync.mockResolvedValue(saver);
    await device.battery.openSettings();
    expect(openedPage()).toBe(page);
  });

  test('Settings opens at the app’s page on a phone without the usual one', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));
    await device.battery.openSettings();
    expect(openedPage()).toBe(APP_PAGE);
  });
});

test.each([
  ['en-US', 'us', false, true],
  ['en-GB', 'uk', true, true],
  ['en-GB', 'metric', true, isAndroid],
  ['de-DE', 'metric', true, false],
  ['ar-EG', null, null, false],
])(
  'locale %s, %s units, 24-hour %s: miles %s',
  (languageTag, measurementSystem, clock, usesMiles) => {
    const locale = { languageTag, measurementSystem, regionCode: languageTag.slice(3) };
    const calendar = { uses24hourClock: clock };
    jest.mocked(Localization.getLocales).mockReturnValue([locale as Localization.Locale]);
    jest.mocked(Localization.getCalendars).mockReturnValue([calendar as Localization.Calendar]);
    expect(device.locale()).toEqual({ languageTag, usesMiles, uses24HourClock: clock });
  },
);
