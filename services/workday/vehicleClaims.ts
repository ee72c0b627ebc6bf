import { where } from '../../domain/collections';
import { normaliseTagUid } from '../../domain/input/codes';
import { Refusal } from '../../domain/refusal';
import { needsSettling } from '../../domain/workday';
import { SECOND } from '../../domain/time';
import type { Claim, ScanSetback } from '../../stores/scanStore';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import { resultWithin } from '../time/timers';

const LOOK_UP_LIMIT = 3 * SECOND;

/** The checks between a tag and a session. Each call resolves to null if the session started. */
export function createVehicleClaims({ device, stores, time }: Core, accounts: Accounts) {
  async function locationProblem() {
    let access = await device.location.access();
    if (access !== 'granted') access = await device.location.requestAccess();
    if (access === 'granted') return null;
    return access === 'not_asked' ? 'permission_refused' : access;
  }

  async function startSession({ vehicle, method }: Claim) {
    const workspace = accounts.signedIn();
    const sessionId = device.newId();
    await workspace.noteScannedHere(sessionId);
    const { workday, vehicles } = stores.records.getState();
    const { shift, lastSession } = workday;
    // Once this scan had joined it, yesterday's shift could no longer be ended yesterday.
    if (needsSettling(workday, time.now())) {
      throw new Refusal('unsettled_shift', 'Your last shift is still open. End it, then scan.');
    }
    for (const earlier of [vehicles.get(vehicle.id)?.holder?.since, lastSession?.startAt])
      if (earlier) time.keepAfter(earlier);
    const shiftId = shift?.id ?? device.newId();
    await workspace.commit({
      type: 'session.start',
      data: { sessionId, shiftId, vehicleId: vehicle.id, method },
    });
    device.alerts.haptic('success');
    const text = `${shift ? '' : 'Clocked in. '}You are driving ${vehicle.registration}.`;
    stores.toast.setState({ toast: { tone: 'success', text } });
  }

  /** `displacing` is the session that the driver has agreed to end. */
  async function claim(wanted: Claim, displacing?: string): Promise<ScanSetback | null> {
    const current = () =>
      stores.records.getState().vehicles.get(wanted.vehicle.id) ?? wanted.vehicle;
    if (current().status === 'off_road') return { kind: 'off_road', claim: wanted };
    const problem = await locationProblem();
    if (problem) return { kind: 'location', claim: wanted, problem };
    const { holder } = current();
    if (
      holder &&
      holder.operatorId !== accounts.signedIn().operator.id &&
      holder.sessionId !== displacing
    ) {
      return { kind: 'in_use', claim: wanted, holder };
    }
    await startSession(wanted);
    return null;
  }

  async function claimByTag(read: string): Promise<ScanSetback | null> {
    const uid = normaliseTagUid(read);
    const tagged = () =>
      where(stores.records.getState().vehicles, ({ nfcTagUid }) => nfcTagUid === uid)[0];
    const { pullLoop } = accounts.signedIn();
    const refresh = async () => {
      await pullLoop.hurry();
      return pullLoop.trouble === null;
    };
    const askedServer =
      !tagged() && (await resultWithin(device.clock, LOOK_UP_LIMIT, refresh())) === true;
    const vehicle = tagged();
    return vehicle ? claim({ vehicle, method: 'nfc' }) : { kind: 'unregistered', uid, askedServer };
  }

  return { claim, claimByTag };
}
