import type { PositionFix } from '../../domain/records';
import { DAY, HOUR, toEpochMs, toInstant } from '../../domain/time';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { Lane } from '../store/lane';

export interface TrailFix {
  sessionId: string;
  era: number;
  fix: PositionFix;
}

/** The phone's own copy of the last day's fixes, for the map. The queue holds the ones that count. */
export async function openTrail({ device, stores, time }: Core, operatorId: string) {
  const lane = await Lane.open<TrailFix>(device.storage, KEYS.of(operatorId).trail);

  const timeOf = ({ era, fix }: TrailFix) => toEpochMs(fix.at) + time.errorOf(era);
  const corrected = (item: TrailFix) =>
    time.errorOf(item.era) === 0
      ? item
      : { ...item, fix: { ...item.fix, at: toInstant(timeOf(item)) } };
  const olderThan = (ageMs: number) => {
    const now = time.now();
    return (item: TrailFix) => Math.abs(now - timeOf(item)) > ageMs;
  };
  const whole = () => ({ era: time.era(), trail: lane.take().map(corrected) });

  let shown = whole();
  function show() {
    if (stores.account.getState().operator?.id === operatorId)
      stores.tracking.setState({ trail: shown.trail });
  }
  show();

  return {
    async add(items: TrailFix[]) {
      // An hour's worth goes at a time, so that trimming is rare.
      if (lane.take(1).some(olderThan(DAY + HOUR)))
        await lane.remove(lane.take(Infinity, olderThan(DAY)));
      await lane.append(items);
      const { era, trail } = shown;
      const onlyGrew = era === time.era() && trail.length + items.length === lane.length;
      shown = onlyGrew ? { era, trail: trail.concat(items) } : whole();
      show();
    },
  };
}

export type Trail = Awaited<ReturnType<typeof openTrail>>;
