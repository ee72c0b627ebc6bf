import { test as base } from '../support/test';
import { type App, appOn } from './app';
import { type Dispatcher, dispatcherOf } from './office';

/** Always in the future, and in winter, when the clocks in London show UTC. */
export const DAY_OF_TESTS = `${new Date().getUTCFullYear() + 1}-02-10`;
/** Two seconds into the minute, since the phone knows the time only to within a round trip. */
export const at = (time: string) => `${DAY_OF_TESTS}T${time}:02.000Z`;

export const test = base.extend<{ app: App; dispatcher: Dispatcher }>({
  // Every test starts early on one day, so that none meets midnight by chance.
  startTime: at('05:30'),
  app: ({ phone }, provide) => provide(appOn(phone)),
  dispatcher: ({ office }, provide) => provide(dispatcherOf(office)),
});

export { expect } from '@playwright/test';
