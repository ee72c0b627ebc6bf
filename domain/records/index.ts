import type { BinScan, Photo, Signature, Task } from './tasks';
import type { YardWorkerTag } from './telemetry';
import type { Ticket, TicketMessage } from './tickets';
import type { Vehicle } from './vehicles';
import type { Weighbridge, WeighRequest } from './weighing';
import type { Shift, VehicleSession } from './workday';

export * from './operators';
export * from './place';
export * from './position';
export * from './tasks';
export * from './telemetry';
export * from './tickets';
export * from './vehicles';
export * from './weighing';
export * from './workday';

/** The kinds of record that a phone keeps a copy of. */
export interface RecordTypes {
  vehicles: Vehicle;
  sessions: VehicleSession;
  shifts: Shift;
  tasks: Task;
  binScans: BinScan;
  photos: Photo;
  signatures: Signature;
  weighbridges: Weighbridge;
  weighs: WeighRequest;
  tickets: Ticket;
  messages: TicketMessage;
  workerTags: YardWorkerTag;
}

export type RecordKind = keyof RecordTypes;
