import { availableParallelism } from 'node:os';
import { Semaphore } from 'async-mutex';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;
/** Matches no password, yet takes as long to check as a real hash. */
const NOBODY = bcrypt.genSaltSync(BCRYPT_COST) + '.'.repeat(31);

// A morning rush of sign-ins must leave cores, and libuv's four threads, for everything else.
const hashers = new Semaphore(availableParallelism() > 2 ? 2 : 1);

export const whenHasherIsFree = <T>(work: () => Promise<T>) => hashers.runExclusive(work);

/** Keyboards differ in how they compose accents, and like to add a space. */
export const normalisePassword = (password: string) => password.normalize('NFKC').trim();

export const hashPassword = (password: string) =>
  whenHasherIsFree(() => bcrypt.hash(password, BCRYPT_COST));

export const passwordMatches = (password: string, passwordHash = NOBODY) =>
  bcrypt.compare(password, passwordHash);
