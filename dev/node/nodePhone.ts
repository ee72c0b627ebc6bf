import { setImmediate as nextTurn } from 'node:timers/promises';
import axios from 'axios';

import type { Reading } from '../../domain/position/reading';
import { createHttpApi } from '../../services/api/httpApi';
import { createSocketRealtime } from '../../services/api/socketRealtime';
import type { Platform } from '../../services/core';
import { createServices } from '../../services/createServices';
import type { MemoryDevice } from './memoryDevice';

export type Link = Pick<Platform, 'api' | 'realtime'>;

/** The app's real HTTP and socket clients. Requests fail while the phone is switched offline. */
export function linkTo(url: string, { hardware }: MemoryDevice): Link {
  const http = axios.create({ proxy: false });
  http.interceptors.request.use((request) => {
    if (!hardware.get().online) throw new Error('The phone is offline');
    return request;
  });
  return { api: createHttpApi(url, http), realtime: createSocketRealtime(url) };
}

/** The app's real services with no screen. Starting again on the same device is a restart. */
export async function startNodePhone({ device, hardware }: MemoryDevice, link: Link) {
  const services = createServices({ device, ...link });
  await services.open();

  return {
    ...services,
    hardware,

    /** Opens Vehicle Scan and holds the phone to a tag. Resolves to the setback, if there is one. */
    async tapTag(uid: string, { takeOver = false } = {}) {
      const { scan } = services.stores;
      const close = services.scanner.open();
      await nextTurn();
      if (hardware.tagReaders.size === 0) {
        close();
        throw new Error('The phone is not listening for a tag');
      }
      await new Promise<void>((resolve) => {
        const unsubscribe = scan.subscribe((now, before) => {
          if (before.activity !== 'checking' || now.activity === 'checking') return;
          unsubscribe();
          resolve();
        });
        [...hardware.tagReaders].forEach((finish) => finish({ outcome: 'tag', uid }));
      });
      if (takeOver && scan.getState().setback?.kind === 'in_use') await services.scanner.proceed();
      const { setback } = scan.getState();
      close();
      await nextTurn();
      return setback;
    },

    /** Hands over readings as the system would, and resolves when the location task would end. */
    async deliver(...readings: Reading[]) {
      hardware.lastReading = readings.at(-1) ?? hardware.lastReading;
      if (!hardware.streaming) return;
      const handled = [...hardware.readingHandlers].map((handle) => handle(readings));
      hardware.runOverdueTimers();
      await Promise.all(handled);
    },
  };
}

export type NodePhone = Awaited<ReturnType<typeof startNodePhone>>;
