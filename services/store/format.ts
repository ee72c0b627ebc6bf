import { z } from 'zod';

import { Refusal } from '../../domain/refusal';
import type { Storage } from '../device/storage/storage';
import { readStored, writeJson } from './json';

const FORMAT_VERSION = 2;
const OPERATOR = 'operator/';

/** Every key that the app writes. Those ending in a slash are followed by a number. */
export const KEYS = {
  format: 'format',
  clock: 'clock',
  accounts: 'accounts',
  accountsCopy: 'accountsCopy',
  deviceId: 'deviceId',
  activity: 'activity',
  errors: 'errors',
  yardMode: 'yardMode',
  chipReader: 'chipReader',
  /** Followed by the key that the value had. */
  damaged: 'damaged:',
  of(operatorId: string) {
    const all = `${OPERATOR}${operatorId}/`;
    return {
      all,
      changes: `${all}changes/`,
      telemetry: `${all}telemetry/`,
      sentChanges: `${all}sentChanges/`,
      sentTelemetry: `${all}sentTelemetry/`,
      leftWork: `${all}leftWork/`,
      sentLeftWork: `${all}sentLeftWork/`,
      databaseId: `${all}databaseId`,
      trail: `${all}trail/`,
      tracking: `${all}tracking`,
      scannedHere: `${all}scannedHere`,
      snapshot: `${all}snapshot`,
      taskMarks: `${all}taskMarks`,
      ticketDraft: `${all}ticketDraft`,
    };
  },
};

/** The operator whose key this is, if it is anyone's. */
export const ownerOfKey = (key: string) =>
  key.startsWith(OPERATOR) ? key.split('/')[1] : undefined;

export const tokenKey = (operatorId: string) => `token.${operatorId}`;

/**
 * Format 2 only adds keys and optional fields to format 1, so raising the number is the whole
 * migration. For the same reason a phone opens when the number is damaged, or cannot be written.
 */
export async function checkFormat(storage: Storage, onNotSaved: (error: unknown) => void) {
  const version = (await readStored(storage, KEYS.format, z.int())) ?? 0;
  if (version > FORMAT_VERSION) {
    throw new Refusal(
      'newer_format',
      'A newer Binnacle saved the work on this phone. Update the app to open it.',
    );
  }
  if (version < FORMAT_VERSION)
    await writeJson(storage, KEYS.format, FORMAT_VERSION).catch(onNotSaved);
}
