import { messageOf } from '../utils/errors';
import type { Core } from './core';

interface Stages {
  /** What recording and sending a fix needs. Most headless runs read no more than this. */
  readQueues(): Promise<void>;
  readRecords(): Promise<void>;
}

/** Each stage runs once, and resolves to whether it worked. After a failure, a call tries again. */
export function createStartUp({ errors, stores }: Core, stages: Stages) {
  const attempts = new Map<keyof Stages, Promise<boolean>>();

  function runOnce(name: keyof Stages) {
    const attempt =
      attempts.get(name) ??
      stages[name]().then(
        () => true,
        (error: unknown) => {
          attempts.delete(name);
          void errors.note('open', error);
          stores.account.setState({ storage: { problem: messageOf(error) } });
          return false;
        },
      );
    attempts.set(name, attempt);
    return attempt;
  }

  return {
    openQueues: () => runOnce('readQueues'),
    open: async () => (await runOnce('readQueues')) && runOnce('readRecords'),
    /** Resolves once no stage is under way. */
    async finished() {
      for (const attempt of attempts.values()) await attempt;
    },
  };
}

export type StartUp = ReturnType<typeof createStartUp>;
