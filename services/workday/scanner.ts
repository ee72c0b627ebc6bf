import { normaliseTagUid } from '../../domain/input/codes';
import type { Vehicle } from '../../domain/records';
import type { ScanSetback } from '../../stores/scanStore';
import { messageOf } from '../../utils/errors';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import { createTagReader } from './tagReader';
import { createVehicleClaims, QUESTION_LASTS } from './vehicleClaims';

/** Takes a driver from a tag, or a choice in the list, to a session or to what stands in its way. */
export function createScanner(core: Core, accounts: Accounts) {
  const { nfc, alerts, clock } = core.device;
  const { scan, account } = core.stores;
  const claims = createVehicleClaims(core, accounts);
  const reader = createTagReader(core, takeTag);
  const strayTags = new Set<string>();

  const dismiss = () => scan.setState({ setback: null });
  account.subscribe(({ operator }) => operator ?? dismiss());

  function lapse(question: ScanSetback) {
    const { setback, isOpen } = scan.getState();
    if (setback === question) scan.setState({ setback: isOpen ? { kind: 'lapsed' } : null });
  }

  /** One at a time, so a double read or tap counts once. */
  async function attempt(claim: () => Promise<ScanSetback | null>) {
    const { activity, isOpen: wasOpen } = scan.getState();
    if (activity === 'checking') return;
    reader.stop();
    scan.setState({ activity: 'checking' });
    const setback = await claim().catch((error: unknown): ScanSetback => {
      void core.errors.note('scan', error);
      return { kind: 'not_saved', message: messageOf(error) };
    });
    // Whoever opens the screen next must not find this scan's setback on it.
    const hasLeft = wasOpen && !scan.getState().isOpen;
    scan.setState({ activity: 'resting', setback: hasLeft ? null : setback });
    reader.listenUnasked();
    if (!setback) return;
    alerts.haptic(setback.kind === 'offer' ? 'tap' : 'error');
    if ('uid' in setback) strayTags.add(setback.uid);
    if ('claim' in setback)
      clock.after(setback.claim.madeAt + QUESTION_LASTS - clock.now(), () => lapse(setback));
  }

  function takeTag(read: string) {
    const uid = normaliseTagUid(read);
    const { isOpen } = scan.getState();
    // A card in the phone's case is read at every unlock, and is worth mentioning only once.
    if (!isOpen && strayTags.has(uid) && !claims.isKnownTag(uid)) return;
    void attempt(() => claims.claimByTag(uid, { isWanted: isOpen }));
  }

  return {
    open: reader.open,
    dismiss,

    /** Takes cab tags on every screen, until the result is called. */
    watchTaps: () => nfc.onTap((uid) => account.getState().operator && takeTag(uid)),

    scanAgain() {
      dismiss();
      void reader.listen();
    },

    chooseFromList: (vehicle: Vehicle, reason: string) =>
      attempt(() => claims.claimFromList(vehicle, reason)),

    /** Goes on with the vehicle last scanned: after a question, or once location has been fixed. */
    async proceed() {
      const { setback } = scan.getState();
      if (setback && 'claim' in setback) await attempt(() => claims.answerYes(setback));
    },
  };
}
