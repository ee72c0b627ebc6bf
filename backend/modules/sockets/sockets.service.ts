import type { Server, Socket } from 'socket.io';

import { Refusal } from '../../../domain/refusal';
import type { Context } from '../../core/context';
import { unauthorised } from '../../core/errors';
import { rooms } from '../../core/live';
import type { Caller, Identify } from '../../core/middleware/identifyCaller';
import { TOKEN_PREFIX } from '../auth/auth.secrets';

/** Their tokens are checked in the same queries as those of requests, which wait meanwhile. */
const REVIEWED_AT_ONCE = 20;

const roomsOf = (caller: Caller) =>
  'operatorId' in caller
    ? [
        rooms.company(caller.companyId),
        rooms.operator(caller.operatorId),
        rooms.signIn(caller.signInId),
        caller.openSession
          ? rooms.vehicle(caller.openSession.vehicleId)
          : rooms.onFoot(caller.companyId),
      ]
    : [rooms.office(caller.companyId)];

/**
 * The server alone decides a socket's rooms, from its token and the vehicle its operator holds.
 * The result reviews every socket, which mends whatever a lost message between servers left wrong.
 */
export function admitSockets(io: Server, { live }: Context, identify: Identify) {
  async function roomsFor({ handshake }: Socket): Promise<string[]> {
    const token: unknown = handshake.auth.token;
    if (typeof token !== 'string') throw unauthorised('Send a token as auth: { token }.');
    const access = token.startsWith(TOKEN_PREFIX.office) ? 'office' : 'driver';
    return roomsOf(await identify(token, access));
  }

  async function review(socket: Socket) {
    try {
      const allowed = await roomsFor(socket);
      if (!socket.connected) return;
      for (const room of socket.rooms)
        if (room !== socket.id && !allowed.includes(room)) void socket.leave(room);
      void socket.join(allowed);
    } catch (error) {
      // Without the database nothing changes either, and the next review will catch up.
      if (error instanceof Refusal) socket.disconnect(true);
    }
  }

  io.use((socket, admit) => {
    roomsFor(socket).then(
      (allowed) => {
        socket.data.firstRooms = allowed;
        admit();
      },
      (error: unknown) => admit(new Error(error instanceof Refusal ? error.message : 'Try again.')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(socket.data.firstRooms);
    // A scan or a revocation may have fallen between the handshake's check and this moment.
    void review(socket);
  });

  const { sockets, adapter } = io.sockets;
  live.onOperatorMoved(async (operatorId) => {
    const socketIds = [...(adapter.rooms.get(rooms.operator(operatorId)) ?? [])];
    for (const socket of socketIds.flatMap((id) => sockets.get(id) ?? [])) {
      await review(socket);
      // Only now, so that the pull it prompts covers the time before the room was joined.
      socket.emit('sync:hint', {});
    }
  });

  return async () => {
    const waiting = [...sockets.values()];
    while (waiting.length > 0) await Promise.all(waiting.splice(0, REVIEWED_AT_ONCE).map(review));
  };
}
