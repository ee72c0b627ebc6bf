import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import { MINUTE, SECOND } from '../../../domain/time';
import { systemClock } from '../clock/systemClock';
import { reportingAs } from '../errors/phoneErrors';
import { waitAtMost } from '../waitAtMost';
import type { NfcRead } from './nfc';
import { withRadio } from './taps';

const READ_TIME_OUT = MINUTE;
const CLEAN_UP_TIME_OUT = 5 * SECOND;
/** Once the app lets go, Android shows a viewer of its own for a tag still touching the phone. */
const TIME_TO_LIFT_PHONE = 2 * SECOND;
const BUSY_RETRIES = 4;
const CANCEL_TRIES = 4;

const REQUEST_OPTIONS = {
  alertMessage: 'Hold the top of your phone to the cab tag.',
  // Android's other mode pauses the app to deliver the tag, just when tracking has to start.
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

async function requestTag(signal: AbortSignal, retries = BUSY_RETRIES): Promise<NfcRead> {
  try {
    await NfcManager.requestTechnology([NfcTech.NfcA, NfcTech.NfcV], REQUEST_OPTIONS);
    const tag = await NfcManager.getTag({ readNdef: false });
    return tag?.id ? { outcome: 'tag', uid: tag.id } : { outcome: 'failed' };
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return { outcome: 'cancelled' };
    if (error instanceof NfcError.Timeout) return { outcome: 'timed_out' };
    if (!(error instanceof NfcError.SystemBusy) || retries === 0) {
      reportingAs('nfc.read')(error);
      return { outcome: 'failed' };
    }
  }
  // iOS is busy until its last sheet has slid away.
  await new Promise<void>((resolve) => systemClock.after(SECOND, resolve));
  return signal.aborted ? { outcome: 'cancelled' } : requestTag(signal, retries - 1);
}

/** Android places a request in three steps, and a cancel that comes between them is missed. */
async function cancelUntil(isAnswered: () => boolean, delayMsAndroid: number): Promise<void> {
  for (let tries = 0; tries < CANCEL_TRIES; tries++) {
    await NfcManager.cancelTechnologyRequest({ delayMsAndroid });
    if (isAnswered()) return;
  }
}

/** Answers as soon as the outcome is known. Only the next read waits for the clean-up. */
export function readTag(signal: AbortSignal): Promise<NfcRead> {
  const result = new Promise<NfcRead>((finish) => {
    const cancel = () => finish({ outcome: 'cancelled' });
    if (signal.aborted) return cancel();
    signal.addEventListener('abort', cancel);

    void withRadio(async () => {
      if (signal.aborted) return;
      const stopTimer = systemClock.after(READ_TIME_OUT, () => finish({ outcome: 'timed_out' }));
      let answered = false;
      void requestTag(signal).then((read) => {
        answered = true;
        finish(read);
      });

      const { outcome } = await result;
      stopTimer();
      signal.removeEventListener('abort', cancel);
      const cleanUp = cancelUntil(() => answered, outcome === 'tag' ? TIME_TO_LIFT_PHONE : 0);
      await waitAtMost(CLEAN_UP_TIME_OUT, cleanUp);
    });
  });
  return result;
}
