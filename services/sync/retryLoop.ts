import { MINUTE, SECOND } from '../../domain/time';
import type { SyncTrouble } from '../../stores/syncStore';
import { ApiFailure } from '../api/api';
import type { Clock } from '../device/clock/clock';
import type { Unsubscribe } from '../device/unsubscribe';
import { troubleOf } from './trouble';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = MINUTE;
const LONGEST_ASKED_WAIT = 15 * MINUTE;
/** A token that needs the password may since have been revoked, and the phone must learn that. */
const WAIT_AFTER_401 = 15 * MINUTE;

/** It may resolve to the milliseconds after which it has more to do. */
export type Job = () => Promise<number | void>;

/** Runs one job at a time, and after a failure runs it again with backoff, without limit. */
export class RetryLoop {
  trouble: SyncTrouble | null = null;
  /** Resolves when no run is under way. It never rejects. */
  idle: Promise<void> = Promise.resolve();

  private running = false;
  private wanted = false;
  private stopped = false;
  private failures = 0;
  /** What is left of a wait after a failure, and how much of it the server insisted on. */
  private wait = { since: 0, ms: 0, requiredMs: 0 };
  private waiver: 'none' | 'backoff' | 'all' = 'none';
  private cancelTimer: Unsubscribe | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly job: Job,
    private readonly afterRun: () => void,
    private readonly onError?: (error: unknown) => void,
  ) {}

  /** There is work: run, unless waiting after a failure. */
  schedule() {
    this.wanted = true;
    if (!this.running && this.mayRun()) this.idle = this.run();
    return this.idle;
  }

  /** There is reason to think it will work now: skip the backoff. */
  runNow() {
    if (this.waiver === 'none') this.waiver = 'backoff';
    return this.schedule();
  }

  /** Run whatever the last answer was, even a 401. */
  restart() {
    this.waiver = 'all';
    return this.schedule();
  }

  stop() {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private mayRun() {
    const owed = { none: this.wait.ms, backoff: this.wait.requiredMs, all: 0 }[this.waiver];
    // Compared as times, since timers stall in the background; absolute, since clocks get set back.
    return !this.stopped && Math.abs(this.clock.now() - this.wait.since) >= owed;
  }

  private async run() {
    this.running = true;
    while (this.wanted && this.mayRun()) {
      this.wanted = false;
      this.waiver = 'none';
      this.cancelTimer?.();
      await this.job().then(
        (againInMs) => this.succeed(againInMs),
        (error: unknown) => this.fail(error),
      );
      if (!this.stopped) this.afterRun();
    }
    this.running = false;
  }

  private succeed(againInMs: number | void) {
    this.trouble = null;
    this.failures = 0;
    this.wait = { since: 0, ms: 0, requiredMs: 0 };
    if (againInMs !== undefined) this.restartIn(againInMs);
  }

  private fail(error: unknown) {
    this.onError?.(error);
    const trouble = troubleOf(error);
    // Hours with no signal say nothing about how long the server's trouble will last.
    if (trouble !== this.trouble) this.failures = 0;
    this.trouble = trouble;
    const since = this.clock.now();
    // The clock's last digits spread a fleet's retries apart.
    const spread = 0.75 + (since % 500) / 1000;
    const backoff = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** this.failures++) * spread;
    const asked = Math.min(
      LONGEST_ASKED_WAIT,
      error instanceof ApiFailure ? error.retryAfterMs : 0,
    );
    const requiredMs = this.trouble === 'needs_password' ? WAIT_AFTER_401 : asked;
    this.wait = { since, ms: Math.max(Math.round(backoff), requiredMs), requiredMs };
    this.restartIn(this.wait.ms);
  }

  private restartIn(ms: number) {
    if (!this.stopped) this.cancelTimer = this.clock.after(ms, () => void this.restart());
  }
}
