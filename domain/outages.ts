import type { OutageCause } from './changes/telemetry';
import { sortedBy } from './collections';
import { type Instant, toEpochMs, toInstant } from './time';

interface Span {
  start: Instant;
  /** Null while it lasts. */
  end: Instant | null;
}

export interface OutageSpan extends Span {
  cause: OutageCause;
}

/** A span of a session without tracking. */
export interface Outage extends OutageSpan {
  vehicleId: string;
  operatorId: string;
  sessionId: string;
  batteryPercent: number | null;
}

/** A short tunnel is still a road. After any other problem, nobody knows which way the vehicle went. */
export const breaksTheLine = (problem: OutageCause | null | undefined) =>
  !!problem && problem !== 'no_readings';

const inMs = ({ start, end }: Span) => ({
  from: toEpochMs(start),
  to: end === null ? Infinity : toEpochMs(end),
});

/**
 * Joins a session's gaps and the problems that its phone reported into outages that never overlap.
 * A gap takes the cause of a problem within it, and a change of cause begins another outage.
 */
export function joinOutages(session: Span, gaps: Span[], reported: OutageSpan[]): OutageSpan[] {
  const bounds = inMs(session);
  const spans = [...reported, ...gaps.map((gap) => ({ ...gap, cause: 'unknown' as const }))]
    .map(({ cause, ...span }) => ({
      cause,
      from: Math.max(inMs(span).from, bounds.from),
      to: Math.min(inMs(span).to, bounds.to),
    }))
    .filter(({ from, to }) => from < to);

  const outages: typeof spans = [];
  for (const { cause, from, to } of sortedBy(spans, (span) => span.from)) {
    const last = outages.at(-1);
    // Two gaps that touch have a fix between them.
    const carriesOn = last && (from < last.to || (from === last.to && cause !== 'unknown'));
    if (!carriesOn) {
      outages.push({ cause, from, to });
    } else if (cause === 'unknown' || last.cause === 'unknown' || cause === last.cause) {
      last.to = Math.max(last.to, to);
      if (cause !== 'unknown') last.cause = cause;
    } else {
      outages.push({ cause, from, to: Math.max(last.to, to) });
      last.to = from;
    }
  }
  return outages
    .filter(({ from, to }) => from < to)
    .map(({ cause, from, to }) => ({
      start: toInstant(from),
      end: to === Infinity ? null : toInstant(to),
      cause,
    }));
}
