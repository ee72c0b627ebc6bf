import type { Leg } from '../../../domain/position/legs';
import { splitWhere } from '../../../domain/position/runs';
import { joinLegs, summarise } from '../../../domain/position/track';
import { toInstant } from '../../../domain/time';
import type { NamedSession } from './tracks.model';
import type { SessionPart } from './tracks.window';

/** A track is written as it is read, so its totals come after its fixes. */
export interface TrackSource {
  title: string;
  /** More fields for the JSON. */
  about: object;
  read(): AsyncIterable<SessionPart>;
}

/** Passes the parts on, and keeps only what their summary needs. */
export async function* gathering(legs: Leg[], parts: AsyncIterable<SessionPart>) {
  for await (const part of parts) {
    legs.push(...joinLegs(part.legs));
    yield part;
  }
}

/** The fixes that are drawn, in pieces. A line ends at a gap, a leap or the end of a session. */
export async function* drawnPieces(parts: AsyncIterable<SessionPart>) {
  let drawing: NamedSession | null = null;
  for await (const { session, fixes, legs } of parts) {
    const undrawn = legs.filter(({ kind }) => kind === 'gap' || kind === 'leap');
    const ends = new Set(undrawn.map(({ from }) => toInstant(from.ms)));
    const plausible = fixes.filter(({ suspect }) => !suspect);
    for (const { items, last } of splitWhere(plausible, ({ at }) => ends.has(at))) {
      yield { session, fixes: items, startsLine: drawing !== session };
      drawing = ends.has(last.at) ? null : session;
    }
  }
}

/** A JSON object whose first field is a long list, and whose others are known only after it. */
export async function* jsonWithList(
  name: string,
  batches: AsyncIterable<unknown[]>,
  rest: () => object,
) {
  let separator = '';
  yield `{"${name}":[`;
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + JSON.stringify(batch).slice(1, -1);
    separator = ',';
  }
  yield `],${JSON.stringify(rest()).slice(1)}`;
}

export function toJson({ read, about }: TrackSource) {
  const legs: Leg[] = [];
  async function* fixes() {
    for await (const part of gathering(legs, read())) yield part.fixes;
  }
  return jsonWithList('fixes', fixes(), () => ({ ...summarise(legs), ...about }));
}
