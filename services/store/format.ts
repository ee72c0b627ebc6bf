import { Refusal } from '../../domain/refusal';
import type { Storage } from '../device/storage/storage';
import { readJson, writeJson } from './json';

const FORMAT_VERSION = 1;

/** Every key that the app writes. Those ending in a slash are followed by a number. */
export const KEYS = {
  format: 'format',
  clock: 'clock',
  accounts: 'accounts',
  yardMode: 'yardMode',
  chipReader: 'chipReader',
  /** Followed by the key that the value had. */
  damaged: 'damaged:',
  of(operatorId: string) {
    const all = `operator/${operatorId}/`;
    return {
      all,
      changes: `${all}changes/`,
      telemetry: `${all}telemetry/`,
      trail: `${all}trail/`,
      scannedHere: `${all}scannedHere`,
      snapshot: `${all}snapshot`,
    };
  },
};

export const tokenKey = (operatorId: string) => `token.${operatorId}`;

export async function checkFormat(storage: Storage) {
  const version = await readJson<number>(storage, KEYS.format);
  if (version === null) await writeJson(storage, KEYS.format, FORMAT_VERSION);
  else if (version > FORMAT_VERSION) {
    throw new Refusal(
      'newer_format',
      'A newer Binnacle saved the work on this phone. Update the app to open it.',
    );
  }
}

export const countDamaged = async (storage: Storage) =>
  (await storage.keys()).filter((key) => key.startsWith(KEYS.damaged)).length;
