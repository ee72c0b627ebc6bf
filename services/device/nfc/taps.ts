import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import NfcManager, { NfcEvents, type TagEvent } from 'react-native-nfc-manager';

import { reportingAs } from '../errors/phoneErrors';
import type { Unsubscribe } from '../unsubscribe';

const radio = new Mutex();
let isReading = false;
let listener: ((uid: string) => void) | null = null;

const report = (tag: TagEvent | null) => tag?.id && listener?.(tag.id);

// A read gets its tag as an answer, and would otherwise have it twice.
NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) => isReading || report(tag));
NfcManager.setEventListener(NfcEvents.DiscoverBackgroundTag, report);

/**
 * Android's foreground dispatch keeps tags from the system's viewer. Unlike the reader mode that
 * a read uses, it lets the driver pay by phone with the app open.
 */
async function followListener() {
  await (listener ? NfcManager.registerTagEvent() : NfcManager.unregisterTagEvent());
}

/** Android ends the dispatch with the activity, so each activity's screens subscribe afresh. */
export function onTap(newListener: (uid: string) => void): Unsubscribe {
  if (Platform.OS !== 'android') return () => {};
  listener = newListener;
  NfcManager.getLaunchTagEvent().then(report, reportingAs('nfc.launchTag'));
  void radio.runExclusive(followListener);
  return () => {
    listener = null;
    void radio.runExclusive(followListener);
  };
}

/** Gives one read at a time the radio to itself. */
export const withRadio = (read: () => Promise<void>) =>
  radio.runExclusive(async () => {
    if (listener) await NfcManager.unregisterTagEvent();
    isReading = true;
    await read().finally(() => (isReading = false));
    if (listener) await followListener();
  });
