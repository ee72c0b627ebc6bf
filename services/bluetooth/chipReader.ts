import { z } from 'zod';

import { SECOND } from '../../domain/time';
import type { ChipReader } from '../../stores/readerStore';
import type { Core } from '../core';
import type { Advert, ReaderProfile } from '../device/bluetooth/bluetooth';
import type { Unsubscribe } from '../device/unsubscribe';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';
import { assembleCodes } from './chipFrames';
import type { Radio } from './radio';

export const NORDIC_UART: ReaderProfile = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};

const RECONNECT_AFTER = 2 * SECOND;
const storedReader = z.object({ deviceId: z.string(), name: z.string() });

/** Finds, remembers and listens to the Bluetooth RFID reader. */
export function createChipReader(
  { device, errors, stores: { reader: store } }: Core,
  radio: Radio,
  profile: ReaderProfile,
) {
  const { bluetooth, clock, storage } = device;
  const listeners = new Set<(code: string) => void>();
  let stop: Unsubscribe | undefined;

  function noteAdvert({ deviceId, name, serviceUuids }: Advert) {
    const { found } = store.getState();
    if (
      !serviceUuids.includes(profile.serviceUuid) ||
      found.some((each) => each.deviceId === deviceId)
    )
      return;
    store.setState({ found: [...found, { deviceId, name: name ?? 'RFID reader' }] });
  }

  function stayConnected(deviceId: string, onCode: (code: string) => void): Unsubscribe {
    const codes = assembleCodes(clock, onCode);
    let wanted = true;
    let release: Unsubscribe | undefined;

    function onDisconnect() {
      codes.discard();
      if (!wanted) return;
      store.setState({ link: 'disconnected' });
      release = clock.after(RECONNECT_AFTER, connect);
    }

    function connect() {
      bluetooth
        .connect(deviceId, profile, { onPacket: codes.add, onDisconnect })
        .then((disconnect) => {
          if (!wanted) return disconnect();
          release = disconnect;
          store.setState({ link: 'connected' });
        }, onDisconnect);
    }

    connect();
    return () => {
      wanted = false;
      codes.discard();
      release?.();
    };
  }

  /** Connects to the remembered reader, or searches for one. */
  function start(onCode: (code: string) => void): Unsubscribe {
    const share = radio.join({
      onAdvert: noteAdvert,
      onProblem: (unavailable) => store.setState({ unavailable }),
    });
    let target: string | null | undefined;
    let disconnect: Unsubscribe | undefined;

    function follow() {
      const { remembered, unavailable } = store.getState();
      const radioIsOn = unavailable === null || unavailable === 'scan_failed';
      const next = radioIsOn && remembered ? remembered.deviceId : null;
      share.wantScan(!remembered);
      if (next === target) return;
      target = next;
      disconnect?.();
      disconnect = next ? stayConnected(next, onCode) : undefined;
      store.setState({ link: next ? 'connecting' : 'searching', found: [] });
    }

    const unsubscribe = store.subscribe(follow);
    follow();
    return () => {
      unsubscribe();
      disconnect?.();
      share.leave();
    };
  }

  return {
    async load() {
      store.setState({
        remembered: await readStored(storage, KEYS.chipReader, storedReader).catch(
          errors.noting('chipReader.load'),
        ),
      });
    },

    /** Null forgets the reader, and the search starts again. */
    async remember(remembered: ChipReader | null) {
      await writeJson(storage, KEYS.chipReader, remembered);
      store.setState({ remembered });
    },

    /** Passes on each code until the result is called. Screens that overlap share one link. */
    open(onCode: (code: string) => void): Unsubscribe {
      listeners.add(onCode);
      stop ??= start((code) => listeners.forEach((listener) => listener(code)));
      return () => {
        listeners.delete(onCode);
        if (listeners.size > 0) return;
        stop?.();
        stop = undefined;
      };
    },
  };
}
