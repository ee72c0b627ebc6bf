import { ActivityAction } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import NfcManager, { NfcEvents } from 'react-native-nfc-manager';

import { createListeners } from '../listeners';
import { openSystemSettings } from '../openSystemSettings';
import type { Nfc } from './nfc';
import { readTag } from './readTag';
import { onTap } from './taps';

const stateListeners = createListeners();
NfcManager.setEventListener(NfcEvents.StateChanged, () => void stateListeners.notify());

export const phoneNfc: Nfc = {
  readsInSheet: Platform.OS === 'ios',
  read: readTag,
  onTap,
  onStateChange: stateListeners.add,
  openSettings: () => openSystemSettings(ActivityAction.NFC_SETTINGS),

  async state() {
    try {
      if (!(await NfcManager.isSupported())) return 'unsupported';
      // Turns on Android's state events, which end whenever the system recreates the activity.
      await NfcManager.start();
    } catch {
      // Both calls reject while Android runs the app with no screen. The next one does not.
    }
    return (await NfcManager.isEnabled()) ? 'on' : 'off';
  },
};
