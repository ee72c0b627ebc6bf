import type { Server } from 'socket.io';

import type { FleetPosition, FleetTracking } from '../../domain/position/fleet';
import type { VehicleSession } from '../../domain/records';
import { SECOND } from '../../domain/time';
import type { DriverEvents } from '../../domain/wire';
import { batched } from './batched';
import { throttleByKey } from './throttleByKey';

/** Each event passes through PostgreSQL to the other servers, so all companies share them. */
const BETWEEN_POSITION_EVENTS_MS = 40;
/** Every phone that gets a hint pulls, so a rush of scans must not send a crowd one for each. */
const BETWEEN_CROWD_HINTS = SECOND;

export const rooms = {
  office: (companyId: string) => `office:${companyId}`,
  weighbridges: (companyId: string) => `weighbridges:${companyId}`,
  officeKey: (keyId: string) => `office-key:${keyId}`,
  company: (companyId: string) => `company:${companyId}`,
  /** The company's drivers who hold no vehicle: the only ones who need holders at once. */
  onFoot: (companyId: string) => `on-foot:${companyId}`,
  vehicle: (vehicleId: string) => `vehicle:${vehicleId}`,
  operator: (operatorId: string) => `operator:${operatorId}`,
  signIn: (signInId: string) => `sign-in:${signInId}`,
};

export type OfficeChangeKind = 'task' | 'ticket' | 'message' | 'weigh_request' | 'flag';

interface RoomEvent<Name = string, Payload = unknown> {
  room: string | string[];
  event: Name;
  payload: Payload;
}

export type DriverEvent = {
  [Name in keyof DriverEvents]: RoomEvent<Name, DriverEvents[Name]>;
}[keyof DriverEvents];

type CompanyPosition = [companyId: string, position: FleetPosition];
type MoveListener = (operatorId: string) => Promise<void>;

/** Speaks to sockets, whichever server process they are on. */
export function createLive(io: Server) {
  const moveListeners: MoveListener[] = [];

  function emitHere(events: RoomEvent[]) {
    // To Socket.IO, no room at all means every socket.
    for (const { room, event, payload } of events)
      if (room.length > 0) io.local.to(room).emit(event, payload);
  }
  io.on('events', (events: string) => emitHere(JSON.parse(events)));

  const relay = batched(async (batches: readonly RoomEvent[][]) => {
    // As text, which the adapter need not search for binary parts and pack field by field.
    io.serverSideEmit('events', JSON.stringify(batches.flat()));
    return batches.map(() => null);
  });

  /** This server's sockets hear at once, and the other servers in one message for each write. */
  function emit(...events: RoomEvent[]) {
    emitHere(events);
    if (events.length > 0) void relay(events);
  }

  const sendPosition = throttleByKey<CompanyPosition>(
    BETWEEN_POSITION_EVENTS_MS,
    (event, batch) => {
      const byRoom: Record<string, FleetPosition[]> = {};
      for (const [companyId, position] of batch)
        (byRoom[rooms.office(companyId)] ??= []).push(position);
      emit(...Object.entries(byRoom).map(([room, payload]) => ({ room, event, payload })));
    },
  );

  const hint = (room: string | string[]) => emit({ room, event: 'sync:hint', payload: {} });

  return {
    changesToOffice(companyId: string, kind: OfficeChangeKind, ids: string[]) {
      const room = [rooms.office(companyId)];
      if (kind === 'weigh_request') room.push(rooms.weighbridges(companyId));
      emit(...ids.map((id) => ({ room, event: 'office:changed', payload: { kind, id } })));
    },
    toDrivers<E extends keyof DriverEvents>(room: string, event: E, payload: DriverEvents[E]) {
      emit({ room, event, payload });
    },
    toDriversInBulk: (events: DriverEvent[]) => emit(...events),
    hint,
    hintCrowd: throttleByKey<void>(BETWEEN_CROWD_HINTS, hint),
    sessionToOffice(companyId: string, session: VehicleSession) {
      emit({ room: rooms.office(companyId), event: 'fleet:session', payload: session });
    },
    trackingToOffice(companyId: string, tracking: FleetTracking) {
      emit({ room: rooms.office(companyId), event: 'fleet:tracking', payload: tracking });
    },
    positionToOffice: (...sighting: CompanyPosition) => sendPosition('fleet:positions', sighting),
    disconnect(room: string) {
      // This server's sockets go at once, without waiting for the others to be told.
      io.local.in(room).disconnectSockets(true);
      io.in(room).disconnectSockets(true);
    },
    /** The operator has taken or left a vehicle, so their sockets belong in other rooms. */
    async operatorMoved(operatorId: string) {
      io.serverSideEmit('operator:moved', operatorId);
      await Promise.all(moveListeners.map((listener) => listener(operatorId)));
    },
    onOperatorMoved(listener: MoveListener) {
      moveListeners.push(listener);
      io.on('operator:moved', listener);
    },
  };
}

export type Live = ReturnType<typeof createLive>;
