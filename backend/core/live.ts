import type { Server } from 'socket.io';

import type { FleetPosition } from '../../domain/position/fleet';
import type { VehicleSession } from '../../domain/records';
import { SECOND } from '../../domain/time';
import type { DriverEvents } from '../../domain/wire';
import { spacedOut } from './spacedOut';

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

type CompanyPosition = [companyId: string, position: FleetPosition];
type MoveListener = (operatorId: string) => Promise<void>;

/** Speaks to sockets, whichever server process they are on. */
export function createLive(io: Server) {
  const moveListeners: MoveListener[] = [];

  function showOwnOffices(lot: CompanyPosition[]) {
    const byCompany: Record<string, FleetPosition[]> = {};
    for (const [companyId, position] of lot) (byCompany[companyId] ??= []).push(position);
    for (const [companyId, positions] of Object.entries(byCompany)) {
      io.local.to(rooms.office(companyId)).emit('fleet:positions', positions);
    }
  }
  io.on('positions', (lot: string) => showOwnOffices(JSON.parse(lot)));
  const spread = spacedOut<CompanyPosition>(BETWEEN_POSITION_EVENTS_MS, (event, lot) => {
    showOwnOffices(lot);
    // As text, which the adapter need not search for binary parts and pack field by field.
    io.serverSideEmit(event, JSON.stringify(lot));
  });

  function tellOwnOffices(companyId: string, kind: OfficeChangeKind, ids: string[]) {
    const audience = [rooms.office(companyId)];
    if (kind === 'weigh_request') audience.push(rooms.weighbridges(companyId));
    for (const id of ids) io.local.to(audience).emit('office:changed', { kind, id });
  }
  io.on('office:changed', tellOwnOffices);

  return {
    changesToOffice(...change: Parameters<typeof tellOwnOffices>) {
      tellOwnOffices(...change);
      io.serverSideEmit('office:changed', ...change);
    },
    toDrivers<E extends keyof DriverEvents>(room: string, event: E, payload: DriverEvents[E]) {
      io.to(room).emit<string>(event, payload);
    },
    hint(room: string) {
      this.toDrivers(room, 'sync:hint', {});
    },
    hintCrowd: spacedOut<void>(BETWEEN_CROWD_HINTS, (room) => io.to(room).emit('sync:hint', {})),
    sessionToOffice(companyId: string, session: VehicleSession) {
      io.to(rooms.office(companyId)).emit('fleet:session', session);
    },
    positionToOffice: (...sighting: CompanyPosition) => spread('positions', sighting),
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
