import dotenv from 'dotenv';

import { Refusal } from '../../domain/refusal';

/** Something that the person starting the program must put right. The message says what. */
export class StartupError extends Error {
  constructor(advice: string, cause?: unknown) {
    // A refused connection to a name with two addresses has a code and no message.
    const { message, code } = (cause ?? {}) as NodeJS.ErrnoException;
    super(cause ? `${advice} (${(message || code)?.split('\n')[0]})` : advice);
  }
}

/** Runs a command-line program with `.env` loaded. A mistake ends it with one line, not a stack. */
export function runProgram(main: () => Promise<void>) {
  dotenv.config({ quiet: true });
  main().catch((error: unknown) => {
    const explained = error instanceof StartupError || error instanceof Refusal;
    console.error(explained ? error.message : error);
    process.exit(1);
  });
}
