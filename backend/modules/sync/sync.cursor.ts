import { hash } from 'node:crypto';

/** How far a phone has read one stream. */
export interface Progress {
  /** A digest of what the stream covered. Once that changes, it is read again from its start. */
  key: string;
  position: number;
}

export interface Cursor {
  databaseId: string;
  /** The start of the sign-in's id, and its count of pulls. */
  signIn: string;
  pulls: number;
  /** The time, and the feed's head, when the phone's last full copy began. */
  copiedAt: number;
  copyPosition: number;
  /** Standby tasks have begun to come, so the rest follow even if a vehicle is taken meanwhile. */
  standbyUnfinished: boolean;
  streams: Progress[];
}

const FORM = /^\w+\.\w{8}(\.\d{1,15}){4}(\.[\w-]+~\d{1,15})+$/;

export const shortId = (id: string) => id.slice(0, 8);

export const keyOf = (covered: unknown) =>
  hash('sha256', JSON.stringify(covered), 'base64url').slice(0, 6);

/** Kept short, since it travels both ways in every pull. */
export const writeCursor = (cursor: Cursor) =>
  [
    cursor.databaseId,
    cursor.signIn,
    cursor.pulls,
    cursor.copiedAt,
    cursor.copyPosition,
    Number(cursor.standbyUnfinished),
    ...cursor.streams.map(({ key, position }) => `${key}~${position}`),
  ].join('.');

export function readCursor(text = ''): Cursor | null {
  if (!FORM.test(text)) return null;
  const [databaseId, signIn, pulls, copiedAt, copyPosition, unfinished, ...streams] =
    text.split('.');
  return {
    databaseId: databaseId!,
    signIn: signIn!,
    pulls: Number(pulls),
    copiedAt: Number(copiedAt),
    copyPosition: Number(copyPosition),
    standbyUnfinished: unfinished === '1',
    streams: streams
      .map((stream) => stream.split('~'))
      .map(([key, position]) => ({ key: key!, position: Number(position) })),
  };
}
