import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';

import alarmSound from '../../../assets/alarm.wav';
import chimeSound from '../../../assets/chime.wav';
import { reportingAs } from '../errors/phoneErrors';
import { onForeground } from '../lifecycle/onForeground';
import type { Unsubscribe } from '../unsubscribe';
import type { Alerts } from './alerts';

const KEEP_AWAKE_TAG = 'binnacle.alerts';
const CHIME_BUZZ_MS = 400;
// Android alternates pause and buzz. iOS takes only the pauses between its fixed buzzes.
const ALARM_PATTERN_MS =
  Platform.OS === 'android' ? [0, 600, 150, 600, 150, 600, 150, 600] : [0, 600, 600, 600, 600];

const HAPTICS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Each signal is given by itself, so that a failed sound still leaves the vibration. */
function give(...signals: (() => unknown)[]): void {
  const attempt = async (signal: () => unknown) => signal();
  for (const signal of signals) attempt(signal).catch(reportingAs('alerts.give'));
}

function createSound(asset: number): () => Promise<void> {
  let player: AudioPlayer | undefined;
  return async () => {
    // Heard over the radio or a satnav, with the ring switch off and the screen locked.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    if (player) await player.seekTo(0);
    player ??= createAudioPlayer(asset);
    player.play();
  };
}

const playChime = createSound(chimeSound);
const playAlarm = createSound(alarmSound);

let stopHoldingScreen: Unsubscribe | undefined;

function holdScreen(): Unsubscribe {
  const hold = () => activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  const letGo = () => deactivateKeepAwake(KEEP_AWAKE_TAG);
  give(hold);
  // On Android the hold belongs to one window, and tracking outlives a window that is swiped away.
  const stopRenewing = onForeground(() => give(() => letGo().then(hold)));
  return () => give(stopRenewing, letGo);
}

export const phoneAlerts: Alerts = {
  haptic: (kind) => give(HAPTICS[kind]),
  chime: () => give(playChime, () => Vibration.vibrate(CHIME_BUZZ_MS)),
  // Haptics alone are faint on Android, and iOS drops them while the camera is open.
  alarm: () => give(playAlarm, () => Vibration.vibrate(ALARM_PATTERN_MS)),

  keepScreenOn(on) {
    if (on) {
      stopHoldingScreen ??= holdScreen();
    } else {
      stopHoldingScreen?.();
      stopHoldingScreen = undefined;
    }
  },
};
