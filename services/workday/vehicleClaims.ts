import { unansweredDoubt } from '../../domain/forgottenShift';
import type { Vehicle } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { findVehicle, isRegistrableTag, type VehicleQuery } from '../../domain/vehicles';
import type { Claim, ScanQuestion, ScanSetback } from '../../stores/scanStore';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import { noteActivity } from './activityLog';
import { hasNoSignal, lookUpVehicle } from './vehicleLookUp';

/** A scan says that the driver is in the cab, which an old one no longer shows. */
export const QUESTION_LASTS = 2 * MINUTE;
const DOUBLE_READ = 10 * SECOND;

interface Consent {
  /** False for a tag that touched the phone on another screen, perhaps by accident. */
  isWanted: boolean;
  /** The session that the driver has agreed to end. */
  displacing?: string;
}

/** The checks between a tag and a session. Each call resolves to null if the vehicle is now held. */
export function createVehicleClaims(core: Core, accounts: Accounts) {
  const { device, stores, time } = core;
  const records = stores.records.getState;
  const lookUp = (query: VehicleQuery) => lookUpVehicle(core, accounts.signedIn(), query);

  async function locationProblem() {
    let access = await device.location.access();
    if (access !== 'granted') access = await device.location.requestAccess();
    if (access === 'granted') return null;
    return access === 'not_asked' ? 'permission_refused' : access;
  }

  async function startSession({ vehicle, manualReason }: Claim) {
    const workspace = accounts.signedIn();
    const sessionId = device.newId();
    await workspace.noteScannedHere(sessionId);
    const { workday, vehicles } = records();
    const { shift, lastSession } = workday;
    for (const earlier of [vehicles.get(vehicle.id)?.holder?.since, lastSession?.startAt])
      if (earlier) time.keepAfter(earlier);
    await workspace.commit({
      type: 'session.start',
      data: {
        sessionId,
        shiftId: shift?.id ?? device.newId(),
        vehicleId: vehicle.id,
        ...(manualReason ? { method: 'manual', manualReason } : { method: 'nfc' }),
      },
    });
    noteActivity(core);
    device.alerts.haptic('success');
  }

  function isDoubleRead({ vehicle }: Claim) {
    const { session } = records().workday;
    return (
      session?.vehicleId === vehicle.id && time.now() - toEpochMs(session.startAt) < DOUBLE_READ
    );
  }

  async function claim(wanted: Claim, consent: Consent): Promise<ScanSetback | null> {
    const current = () => records().vehicles.get(wanted.vehicle.id) ?? wanted.vehicle;
    if (isDoubleRead(wanted)) return null;
    if (current().status === 'off_road') return { kind: 'off_road', vehicle: current() };
    const problem = await locationProblem();
    if (Math.abs(device.clock.now() - wanted.madeAt) > QUESTION_LASTS) return { kind: 'lapsed' };
    if (unansweredDoubt(records().workday, stores.activity.getState(), time.now())) {
      const advice = 'Your last shift is still open. End it, or say that you are still working.';
      throw new Refusal('shift_in_doubt', advice);
    }
    if (problem) return { kind: 'location', claim: wanted, problem };
    const { holder } = current();
    const isAnothers = holder && holder.operatorId !== accounts.signedIn().operator.id;
    if (isAnothers && holder.sessionId !== consent.displacing)
      return { kind: 'in_use', claim: wanted, holder };
    if (!consent.isWanted) return { kind: 'offer', claim: wanted };
    await startSession(wanted);
    return null;
  }

  async function reportUnknownTag(uid: string, askedServer: boolean): Promise<ScanSetback> {
    const isSure = askedServer || (hasNoSignal(core) && records().holdings.vehiclesAt !== null);
    const reported = isRegistrableTag(uid);
    const data = { sightingId: device.newId(), nfcTagUid: uid };
    if (reported) await accounts.signedIn().commit({ type: 'tag.sighting', data });
    return { kind: isSure ? 'unregistered' : 'unchecked', uid, askedServer, reported };
  }

  return {
    isKnownTag: (nfcTagUid: string) => Boolean(findVehicle(records().vehicles, { nfcTagUid })),

    async claimByTag(nfcTagUid: string, consent: Consent) {
      const madeAt = device.clock.now();
      const { vehicle, isCurrent } = await lookUp({ nfcTagUid });
      if (!vehicle) return reportUnknownTag(nfcTagUid, isCurrent);
      const { session, vehicle: held } = records().workday;
      if (session?.vehicleId !== vehicle.id) return claim({ vehicle, madeAt }, consent);
      // Someone may have had the vehicle unknown to this phone, and only a new scan takes it back.
      const isSurelyHeld = isCurrent && held?.holder?.sessionId === session.id;
      return isSurelyHeld ? null : claim({ vehicle, madeAt }, { isWanted: true });
    },

    async claimFromList(chosen: Vehicle, manualReason: string) {
      const madeAt = device.clock.now();
      const { vehicle } = await lookUp({ id: chosen.id });
      return claim({ vehicle: vehicle ?? chosen, madeAt, manualReason }, { isWanted: true });
    },

    answerYes: (question: ScanQuestion) =>
      claim(question.claim, {
        isWanted: true,
        displacing: question.kind === 'in_use' ? question.holder.sessionId : undefined,
      }),
  };
}
