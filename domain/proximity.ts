import type { PositionFix, ProximityBand } from './records';
import { SECOND, toEpochMs } from './time';

export const EDDYSTONE_SERVICE = '0000feaa-0000-1000-8000-00805f9b34fb';
/** Yard mode goes off by itself this far from where it was switched on. */
export const YARD_RADIUS_M = 300;

const DANGER_DBM = -60;
const NEAR_DBM = -75;
const READS_TO_ALERT = 2;
const SUPPRESSION = 20 * SECOND;
const OUT_OF_RANGE_AFTER = 8 * SECOND;
/** Long enough for the tracker to confirm that a vehicle at walking pace is moving. */
const FIRST_SIGN_LASTS = 30 * SECOND;
/** Two readings missed, at the slowest rate that a phone is asked for. */
export const READING_IS_RECENT_FOR = 12 * SECOND;

interface Movement {
  moving: boolean;
  stirredAt: number | null;
  latest: PositionFix | null;
}

export const isRecent = ({ at }: PositionFix, now: number) =>
  Math.abs(now - toEpochMs(at)) < READING_IS_RECENT_FOR;

/** For alerts, a vehicle is moving unless it is known to be standing still. */
export const isKnownToStand = ({ moving, stirredAt, latest }: Movement, now: number) =>
  latest !== null &&
  isRecent(latest, now) &&
  !moving &&
  (stirredAt === null || Math.abs(now - stirredAt) >= FIRST_SIGN_LASTS);

/** The namespace and instance of an Eddystone-UID frame; null for any other frame. */
export function eddystoneTagId(frame: Uint8Array | undefined): string | null {
  if (frame?.[0] !== 0x00 || (frame.length !== 18 && frame.length !== 20)) return null;
  const hex = Array.from(frame.subarray(2, 18), (byte) => byte.toString(16).padStart(2, '0'));
  return hex.join('').toUpperCase();
}

/** iOS reports 127 when it has no figure. */
export const isSignalReading = (rssi: number | null): rssi is number => rssi !== null && rssi < 0;

function bandOf(rssi: number): ProximityBand | null {
  if (rssi >= DANGER_DBM) return 'danger';
  return rssi >= NEAR_DBM ? 'near' : null;
}

/** What has been heard from one worker tag. */
export interface TagWatch {
  closeReads: number;
  lastCloseAt: number;
  alertedAt: number;
  /** Null until two reads in a row confirm that the tag is close. */
  band: ProximityBand | null;
}

const UNHEARD: TagWatch = {
  closeReads: 0,
  lastCloseAt: -Infinity,
  alertedAt: -Infinity,
  band: null,
};

// Spans are absolute, so that a clock corrected backwards cannot silence a tag.
const isInRange = (watch: TagWatch, now: number) =>
  Math.abs(now - watch.lastCloseAt) < OUT_OF_RANGE_AFTER;

export const liveBand = (watch: TagWatch, now: number) =>
  isInRange(watch, now) ? watch.band : null;

/** Reads count while alerts are not armed too, so that the first read after arming can give one. */
export function hearTag(previous: TagWatch | undefined, rssi: number, now: number, armed: boolean) {
  const known = previous ?? UNHEARD;
  const before = isInRange(known, now) ? known : { ...UNHEARD, alertedAt: known.alertedAt };
  const band = bandOf(rssi);
  if (band === null) return { watch: { ...before, closeReads: 0 }, alert: null };

  const closeReads = before.closeReads + 1;
  const confirmed = closeReads >= READS_TO_ALERT;
  const alert = armed && confirmed && Math.abs(now - before.alertedAt) >= SUPPRESSION ? band : null;
  const watch: TagWatch = {
    closeReads,
    lastCloseAt: now,
    alertedAt: alert ? now : before.alertedAt,
    band: confirmed || before.band ? band : null,
  };
  return { watch, alert };
}
