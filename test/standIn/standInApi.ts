import { randomUUID } from 'node:crypto';

import { TOKEN_PROBLEMS, WORK_AFTER_CUT_OFF, type TokenProblem } from '../../domain/access';
import { linksOf, type Change } from '../../domain/changes';
import { where } from '../../domain/collections';
import { matching } from '../../domain/input/search';
import { normaliseEmail } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { isRealPlace } from '../../domain/position/reading';
import { replayChanges } from '../../domain/replay/replayChanges';
import { shiftedChange } from '../../domain/replay/shiftedChange';
import { CLOCK_TOLERANCE, toEpochMs, toInstant, type Instant } from '../../domain/time';
import { findVehicle } from '../../domain/vehicles';
import { SIGN_IN_AGAIN, type ChangeResult } from '../../domain/wire';
import { ApiFailure, type Api } from '../../services/api/api';
import type { Emitter } from './emitter';
import { createStandInPull } from './standInPull';
import type { SignIn, Tables } from './tables';

const NOT_FOUND = { code: 'not_found', message: 'There is no such record.' };
const NOT_A_PLACE = { code: 'invalid_input', message: 'That is not a place on Earth.' };
const WRONG_PASSWORD = { code: 'wrong_password', message: 'The current password is wrong.' };
const CUT_OFF = { code: SIGN_IN_AGAIN, message: 'Sign in again to send this.' };

const tokenFailure = (code: TokenProblem) =>
  new ApiFailure('unauthorised', { code, message: TOKEN_PROBLEMS[code] });

interface Surroundings {
  tables: Tables;
  emitter: Emitter;
  now(): number;
  /** A test's own reason to refuse a change. */
  objectionTo(change: Change): string | false;
  abortRequests(): void;
}

/** The driver's API in memory. Its rules are those of domain/, and its company keeps UTC. */
export function createStandInApi({
  tables,
  emitter,
  now,
  objectionTo,
  abortRequests,
}: Surroundings): Api {
  const pull = createStandInPull(tables, now);

  function identify(token: string, access: 'reader' | 'uploader') {
    const signIn = tables.signIns.get(token);
    if (!signIn) throw tokenFailure(tables.endedTokens.get(token) ?? 'token_unknown');
    const driver = tables.drivers.get(signIn.driver.id) ?? signIn.driver;
    if (signIn.cutOffAt && access === 'reader')
      throw tokenFailure(driver.active ? 'password_changed' : 'account_deactivated');
    return { ...signIn, driver };
  }

  function clockShiftFor(sentAt?: Instant) {
    const error = sentAt ? now() - toEpochMs(sentAt) : 0;
    return Math.abs(error) > CLOCK_TOLERANCE ? error : 0;
  }

  const isCutOff = ({ cutOffAt }: SignIn, at: Instant) =>
    cutOffAt !== null && toEpochMs(at) - toEpochMs(cutOffAt) > WORK_AFTER_CUT_OFF;

  function refusalOf(change: Change, signIn: SignIn) {
    const [parentId] = linksOf(change).needs;
    const vehicleId = 'vehicleId' in change.data ? change.data.vehicleId : null;
    const message = objectionTo(change);
    if (message) return { code: 'invalid_input', message };
    if (isCutOff(signIn, change.at)) return CUT_OFF;
    return [parentId, vehicleId].some((id) => id && !tables.holds(id)) ? NOT_FOUND : null;
  }

  function apply(change: Change, signIn: SignIn): ChangeResult {
    const { id } = change;
    const hasFile = change.type === 'photo.add' && tables.photoFiles.has(change.data.photoId);
    if (tables.applied.has(id)) return { id, status: 'duplicate', ...(hasFile && { hasFile }) };
    const error = refusalOf(change, signIn);
    if (error) return { id, status: 'refused', error };
    tables.applied.set(id, change);
    tables.replace(replayChanges(tables.records, [change], signIn.driver));
    return { id, status: 'applied' };
  }

  return {
    readTime: async () => ({ serverTime: toInstant(now()), databaseId: tables.databaseId }),

    async signIn({ email, password }) {
      const [driver] = where(tables.drivers, (each) => each.email === normaliseEmail(email));
      if (!driver?.active || driver.password !== password) throw new ApiFailure('unauthorised');
      const token = randomUUID();
      tables.signIns.set(token, { driver, cutOffAt: null });
      const { password: _password, ...operator } = driver;
      return { token, operator, serverTime: toInstant(now()) };
    },

    async signOut(token) {
      identify(token, 'uploader');
      tables.endSignIn(token, 'token_revoked');
      emitter.turnAwayStrangers();
    },

    async changePassword(token, { currentPassword, newPassword }) {
      const { driver } = identify(token, 'reader');
      if (driver.password !== currentPassword) throw new ApiFailure('refused', WRONG_PASSWORD);
      tables.drivers.set(driver.id, { ...driver, password: newPassword });
    },

    async sendChanges(token, { changes, sentAt, databaseId }) {
      const signIn = identify(token, 'uploader');
      if (databaseId && databaseId !== tables.databaseId) throw new ApiFailure('restored');
      if (JSON.stringify(changes).length > LIMITS.jsonBytes) throw new ApiFailure('too_large');
      const { sessions } = tables.records;
      const shiftMs = clockShiftFor(sentAt);
      const results = changes.map((change) => apply(shiftedChange(change, shiftMs), signIn));
      if (sessions !== tables.records.sessions)
        for (const id of tables.drivers.keys()) emitter.fire('sync:hint', {}, id);
      return { results };
    },

    async sendFixes(token, { vehicleSessionId: sessionId, fixes, sentAt }) {
      const signIn = identify(token, 'uploader');
      if (tables.records.sessions.get(sessionId)?.operatorId !== signIn.driver.id)
        throw new ApiFailure('refused', NOT_FOUND);
      const shiftMs = clockShiftFor(sentAt);
      const refused = fixes.flatMap((sent, index) => {
        const fix = { ...sent, at: toInstant(toEpochMs(sent.at) + shiftMs) };
        if (!isRealPlace(fix)) return { index, error: NOT_A_PLACE };
        if (isCutOff(signIn, fix.at)) return { index, error: CUT_OFF };
        tables.fixes.set(sessionId + fix.at, { sessionId, fix });
        return [];
      });
      return { refused };
    },

    async sendPhotoFile(token, photoId, jpeg) {
      identify(token, 'uploader');
      const photo = tables.records.photos.get(photoId);
      if (!photo) throw new ApiFailure('refused', NOT_FOUND);
      tables.photoFiles.set(photoId, new Uint8Array(jpeg));
      const remoteUrl = `/v1/photos/${photoId}/file`;
      tables.put('photos', { ...photo, remoteUrl, uploadState: 'uploaded' });
    },

    async sendErrors(token, errors) {
      identify(token, 'uploader');
      tables.phoneErrors = [...tables.phoneErrors, ...errors];
    },

    async leaveWork(token, work, jpeg) {
      const operatorId = identify(token, 'uploader').driver.id;
      tables.leftWork.set(JSON.stringify(work.change), { ...work, operatorId, jpeg });
    },

    async pull(token, cursor) {
      const { password: _password, ...operator } = identify(token, 'reader').driver;
      return pull(operator, cursor);
    },

    async findAddresses(token, text) {
      identify(token, 'reader');
      const sites = [...tables.records.tasks.values()].map(
        ({ customerName, address, lat, lng }) => ({ customerName, address, lat, lng }),
      );
      return matching(sites, text, (site) => `${site.customerName} ${site.address}`);
    },

    async findVehicle(token, query) {
      identify(token, 'reader');
      return findVehicle(tables.records.vehicles, query) ?? null;
    },

    abortRequests,
    photoSource: (token, uri) => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
  };
}
