import { sortedBy, where } from '../../domain/collections';
import {
  EDDYSTONE_SERVICE,
  eddystoneTagId,
  hearTag,
  isSignalReading,
  liveBand,
  type TagWatch,
} from '../../domain/proximity';
import { SECOND } from '../../domain/time';
import { messageOf } from '../../utils/errors';
import type { Core } from '../core';
import type { Advert } from '../device/bluetooth/bluetooth';
import type { Unsubscribe } from '../device/unsubscribe';
import type { Workspace } from '../sync/workspace';

/** Turns the worker tags heard in one session into alerts and recorded events. */
export function watchWorkers(
  { device, errors, stores, time }: Core,
  workspace: Workspace,
  sessionId: string,
  isArmed: () => boolean,
) {
  const watches = new Map<string, TagWatch>();
  let cancelExpiry: Unsubscribe | null = null;

  const activeWorker = (tagId: string | null) =>
    where(stores.records.getState().workerTags, (tag) => tag.active && tag.tagId === tagId)[0];

  function showNearby() {
    const inRange = [...watches].flatMap(([tagId, watch]) => {
      const [worker, band] = [activeWorker(tagId), liveBand(watch, time.now())];
      return worker && band ? { tagId, workerName: worker.workerName, band } : [];
    });
    const nearby = sortedBy(isArmed() ? inRange : [], ({ band }) => (band === 'danger' ? 0 : 1));
    // A tag goes out of range without a word.
    if (nearby.length > 0) cancelExpiry ??= device.clock.after(SECOND, expire);
    const shown = stores.proximity.getState();
    // Tags are heard several times a second, and the screen need not redraw for each.
    if (JSON.stringify(nearby) === JSON.stringify(shown.nearby)) return;
    stores.proximity.setState({ nearby, alerting: shown.alerting && nearby.length > 0 });
  }

  function expire() {
    cancelExpiry = null;
    showNearby();
  }

  function hear({ serviceData, rssi }: Advert) {
    const tagId = activeWorker(eddystoneTagId(serviceData[EDDYSTONE_SERVICE]))?.tagId;
    if (!tagId || !isSignalReading(rssi)) return;
    const { watch, alert: band } = hearTag(watches.get(tagId), rssi, time.now(), isArmed());
    watches.set(tagId, watch);
    showNearby();
    if (!band) return;
    stores.proximity.setState({ alerting: true });
    device.alerts.alarm();
    workspace
      .report({
        type: 'proximity.record',
        data: { sessionId, tagId, rssi: Math.round(rssi), band },
      })
      .catch((error: unknown) => {
        void errors.note('proximity.save', error);
        stores.toast.setState({ toast: { tone: 'danger', text: messageOf(error) } });
      });
  }

  function stop() {
    cancelExpiry?.();
    stores.proximity.setState({ nearby: [], alerting: false });
  }

  return { hear, showNearby, stop };
}
