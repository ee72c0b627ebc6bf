import { ApiFailure, type Api } from '../../services/api/api';
import type { World } from './world';

const RATE = 0.05;

/** Picks a few items that the real backend will always refuse, or that will always get a 500. */
export function badItems(world: World, faultsGoOn: () => boolean) {
  const fates = new Map<unknown, 'sound' | 'refused' | 'error'>();

  function fateOf(key: unknown) {
    if (!fates.has(key)) {
      const isBad = world.hazards.includes('refusals') && faultsGoOn() && world.happens(RATE);
      fates.set(key, isBad ? world.pick(['refused', 'error'] as const) : 'sound');
      if (isBad) world.count(`bad items: ${fates.get(key)}`);
    }
    return fates.get(key);
  }

  function spoilt<T>(items: T[], keyOf: (item: T) => unknown, spoil: (item: T) => T) {
    if (items.some((item) => fateOf(keyOf(item)) === 'error'))
      throw new ApiFailure('server_trouble');
    return items.map((item) => (fateOf(keyOf(item)) === 'refused' ? spoil(item) : item));
  }

  return (api: Api): Api => ({
    ...api,
    sendChanges: async (token, request) =>
      api.sendChanges(token, {
        ...request,
        changes: spoilt(
          request.changes,
          ({ id }) => id,
          (change) => ({ ...change, unheardOf: true }),
        ),
      }),
    sendFixes: async (token, request) =>
      api.sendFixes(token, {
        ...request,
        fixes: spoilt(
          request.fixes,
          ({ lat }) => lat,
          (fix) => ({ ...fix, lng: 999 }),
        ),
      }),
    async sendPhotoFile(token, photoId, jpeg) {
      const [file] = spoilt(
        [jpeg],
        () => photoId,
        () => new Uint8Array(9),
      );
      return api.sendPhotoFile(token, photoId, file);
    },
  });
}
