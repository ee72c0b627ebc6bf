import type { PositionFix } from '../../domain/records';
import { DAY, HOUR, toInstant } from '../../domain/time';
import type { TrackingState } from '../../stores/trackingStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { Lane } from '../store/lane';

/** The phone's own copy of the last day's fixes, for the map. The queue holds the ones that count. */
export async function openTrail({ device, stores, time }: Core, operatorId: string) {
  const lane = await Lane.open<TrackingState['trail'][number]>(
    device.storage,
    KEYS.of(operatorId).trail,
  );
  const olderThan = (ageMs: number) => {
    const limit = toInstant(time.now() - ageMs);
    return ({ fix }: { fix: PositionFix }) => fix.at < limit;
  };
  const show = () => {
    if (stores.account.getState().operator?.id === operatorId)
      stores.tracking.setState({ trail: lane.take() });
  };
  show();

  return {
    async add(sessionId: string, fixes: PositionFix[]) {
      // An hour's worth goes at a time, so that trimming is rare.
      if (lane.take(1).some(olderThan(DAY + HOUR)))
        await lane.remove(lane.take(Infinity, olderThan(DAY)));
      await lane.append(fixes.map((fix) => ({ sessionId, fix })));
      show();
    },
  };
}

export type Trail = Awaited<ReturnType<typeof openTrail>>;
