import { Mutex, withTimeout } from 'async-mutex';

import { HOUR, SECOND, toEpochMs } from '../../../domain/time';
import type { SyncPage } from '../../../domain/wire';
import type { Driver, Scope } from '../../core/context';
import { HttpRefusal } from '../../core/errors';
import { readCursor, shortId, writeCursor, type Cursor } from './sync.cursor';
import { beginPull, pullsOfEarlierSignIn, readFeed, type Head } from './sync.model';
import { readRecords } from './sync.records';
import { everydayStreams, standbyStream, type Stream } from './sync.streams';

const PAGE_SIZE = 500;
/** Shorter than a finished record stays in the feed. */
const CURSOR_LIFE = 36 * HOUR;

/**
 * A fleet's full copies must not crowd out live fixes and small pulls. The wait ends before a
 * phone's time-out, so that no turn is spent on a phone that has given up.
 */
const fullPages = withTimeout(
  new Mutex(),
  15 * SECOND,
  new HttpRefusal(429, 'too_many_requests', 'Many phones are loading at once. Try again soon.', 10),
);

type Place = Omit<Cursor, 'databaseId' | 'signIn' | 'pulls'>;

/** A full copy each day clears finished work off the phone. It waits until no vehicle is held. */
const isCopyDue = ({ copiedAt }: Cursor, scope: Scope, driver: Driver, head: Head) =>
  copiedAt < (driver.openSession ? toEpochMs(scope.now) - CURSOR_LIFE : toEpochMs(head.dayStart));

const startOfCopy = ({ now }: Scope, { position }: Head): Place => ({
  copiedAt: toEpochMs(now),
  copyPosition: position,
  standbyUnfinished: true,
  streams: [],
});

/** Reads the streams in turn until the page is full, and says how far each has then been read. */
async function readPage(scope: Scope, head: Head, from: Place, wanted: Stream[]) {
  const streams = wanted.map((stream, index) => {
    const progress = from.streams[index];
    return { ...stream, after: progress?.key === stream.key ? progress.position : 0 };
  });
  const { copyPosition } = from;
  const entries = await readFeed(scope, head, { streams, copyPosition, limit: PAGE_SIZE });

  const lastToFit = entries[PAGE_SIZE - 1];
  const finishedCount = lastToFit
    ? streams.findIndex(({ audienceIds }) => audienceIds.includes(lastToFit.audienceId))
    : streams.length;
  const progress = streams.map(({ key, after }, index) => {
    if (index < finishedCount) return { key, position: head.position };
    return { key, position: index === finishedCount ? lastToFit!.position : after };
  });
  return { entries, progress, finished: streams.slice(0, finishedCount), more: !!lastToFit };
}

/** The database has been restored if it does not remember the pull that gave out the cursor. */
async function beginAfter(scope: Scope, driver: Driver, sent: Cursor | null) {
  const isThisSignIn = sent?.signIn === shortId(driver.signInId);
  const head = await beginPull(scope, driver, isThisSignIn ? sent.pulls : 0);
  if (!sent) return { head, restored: false };
  const isRemembered = isThisSignIn
    ? head.pulls > sent.pulls
    : (await pullsOfEarlierSignIn(scope, driver.operatorId, sent.signIn)) >= sent.pulls;
  return { head, restored: !isRemembered || head.databaseId !== sent.databaseId };
}

/** A cursor that cannot be followed is never an error: it gets a full copy. */
export async function pull(scope: Scope, driver: Driver, cursor?: string): Promise<SyncPage> {
  const sent = readCursor(cursor);
  const { head, restored } = await beginAfter(scope, driver, sent);
  const reset = !sent || restored || isCopyDue(sent, scope, driver, head);
  const from = reset ? startOfCopy(scope, head) : sent;

  const streams = everydayStreams(scope, head);
  const withStandby = from.standbyUnfinished || !driver.openSession;
  if (withStandby) streams.push(await standbyStream(scope, head));
  const { entries, progress, finished, more } = await readPage(scope, head, from, streams);
  const knowsOperator = from.streams[0]?.key === progress[0]!.key;
  const read = () => readRecords(scope, driver.operatorId, entries);

  return {
    ...(await (more ? fullPages.runExclusive(read) : read())),
    holdings: Object.assign({}, ...finished.map((stream) => stream.holdings)),
    operator: knowsOperator ? undefined : head.operator,
    reset,
    databaseId: head.databaseId,
    restored,
    cursor: writeCursor({
      ...from,
      databaseId: head.databaseId,
      signIn: shortId(driver.signInId),
      pulls: head.pulls,
      standbyUnfinished: withStandby && more,
      streams: [...progress, ...from.streams.slice(progress.length)],
    }),
    more,
    serverTime: scope.now,
    day: { start: head.dayStart, end: head.dayEnd },
  };
}
