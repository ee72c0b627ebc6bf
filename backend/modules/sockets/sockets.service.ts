import { setTimeout as pause } from 'node:timers/promises';
import type { Server, Socket } from 'socket.io';

import { sortedBy } from '../../../domain/collections';
import { Refusal } from '../../../domain/refusal';
import type { Context } from '../../core/context';
import { unauthorised } from '../../core/errors';
import { rooms } from '../../core/live';
import {
  holderOf,
  isDriver,
  type Caller,
  type Identify,
} from '../../core/middleware/identifyCaller';
import { TOKEN_PREFIX } from '../../core/tokens';
import { latestPositions } from '../feed/feed.model';

/** Their tokens are checked in the same queries as those of requests, which wait meanwhile. */
const REVIEWED_AT_ONCE = 20;
const BETWEEN_GROUPS_MS = 100;
/** Each hint brings a pull, and thousands would hold up new work. The rest pull within 2 min. */
const PHONES_HINTED_AFTER_OUTAGE = 300;

/** On each server process. A phone needs one, but those that it lost linger for up to 45 s. */
const MOST_SOCKETS = { driver: 10, key: 100 };

const roomsOf = (caller: Caller) =>
  isDriver(caller)
    ? [
        rooms.company(caller.companyId),
        rooms.operator(caller.operatorId),
        rooms.signIn(caller.signInId),
        caller.openSession
          ? rooms.vehicle(caller.openSession.vehicleId)
          : rooms.onFoot(caller.companyId),
      ]
    : [
        rooms.officeKey(caller.keyId),
        (caller.role === 'weighbridge' ? rooms.weighbridges : rooms.office)(caller.companyId),
      ];

const audiencesOf = (caller: Caller) =>
  isDriver(caller) ? [caller.operatorId, caller.openSession?.vehicleId ?? []].flat() : [];

/** The offices, and then the phones whose records changed last. */
async function likeliestToHaveNews(context: Context, sockets: Socket[]) {
  const idsOf = (socket: Socket) => audiencesOf(socket.data.caller);
  // If the database has gone again, its return will call for another round.
  const positions = await latestPositions(context, sockets.flatMap(idsOf)).catch(() => null);
  const phones = sockets.flatMap((socket) => {
    const latest = idsOf(socket).map((id) => positions?.get(id) ?? 0);
    return latest.length > 0 ? { socket, position: Math.max(...latest) } : [];
  });
  const latestFirst = sortedBy(phones, ({ position }) => -position).map(({ socket }) => socket);
  const offices = sockets.filter((socket) => idsOf(socket).length === 0);
  return [...offices, ...latestFirst.slice(0, PHONES_HINTED_AFTER_OUTAGE)];
}

/**
 * The server alone decides a socket's rooms, from its token and the vehicle its operator holds.
 * The result reviews every socket, which mends whatever a lost message between servers left wrong.
 */
export function admitSockets(io: Server, context: Context, identify: Identify) {
  const { sockets, adapter } = io.sockets;

  async function callerOf({ handshake }: Socket) {
    const token: unknown = handshake.auth.token;
    if (typeof token !== 'string') throw unauthorised('Send a token as auth: { token }.');
    const access = token.startsWith(TOKEN_PREFIX.office) ? 'office' : 'driver';
    return identify(token, access);
  }

  async function review(socket: Socket) {
    try {
      socket.data.caller = await callerOf(socket);
      const allowed = roomsOf(socket.data.caller);
      if (!socket.connected) return;
      for (const room of socket.rooms)
        if (room !== socket.id && !allowed.includes(room)) void socket.leave(room);
      void socket.join(allowed);
    } catch (error) {
      // Without the database nothing changes either, and the next review will catch up.
      if (error instanceof Refusal) socket.disconnect(true);
    }
  }

  // Counted from the handshake, since a rush of them would all be checked before any had joined.
  const socketsByHolder = new Map<string, number>();
  async function takeSeat(socket: Socket) {
    const caller = (socket.data.caller = await callerOf(socket));
    const [holder, kind] = [holderOf(caller), isDriver(caller) ? 'driver' : 'key'] as const;
    const held = socketsByHolder.get(holder) ?? 0;
    if (held >= MOST_SOCKETS[kind]) {
      throw new Refusal('too_many_sockets', `One ${kind} may hold ${MOST_SOCKETS[kind]} sockets.`);
    }
    if (socket.conn.readyState !== 'open') return;
    socketsByHolder.set(holder, held + 1);
    socket.conn.once('close', () => socketsByHolder.set(holder, socketsByHolder.get(holder)! - 1));
  }

  io.use((socket, admit) => {
    takeSeat(socket).then(
      () => admit(),
      (error: unknown) => admit(new Error(error instanceof Refusal ? error.message : 'Try again.')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(roomsOf(socket.data.caller));
    // A scan or a revocation may have fallen between the handshake's check and this moment.
    void review(socket);
  });

  async function reviewAndHint(socket: Socket) {
    await review(socket);
    // Only now, so that the pull it prompts covers the time before a room was joined.
    socket.emit('sync:hint', {});
  }

  context.live.onOperatorMoved(async (operatorId) => {
    const socketIds = [...(adapter.rooms.get(rooms.operator(operatorId)) ?? [])];
    for (const socket of socketIds.flatMap((id) => sockets.get(id) ?? []))
      await reviewAndHint(socket);
  });

  return async ({ eventsMissed = false } = {}) => {
    const all = [...sockets.values()];
    const hinted = new Set(eventsMissed ? await likeliestToHaveNews(context, all) : []);
    const waiting = [...new Set([...hinted, ...all])];
    while (waiting.length > 0) {
      const group = waiting.splice(0, REVIEWED_AT_ONCE).filter(({ connected }) => connected);
      await Promise.all(group.map((each) => (hinted.has(each) ? reviewAndHint : review)(each)));
      if (group.length > 0 && waiting.length > 0) await pause(BETWEEN_GROUPS_MS);
    }
  };
}
