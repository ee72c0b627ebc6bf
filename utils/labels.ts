import type { ChangeType } from '../domain/changes';
import type { TaskType, Ticket, Vehicle, WeighKind } from '../domain/records';

export const VEHICLE_TYPE_LABELS: Record<Vehicle['type'], string> = {
  rear_loader: 'Rear loader',
  front_loader: 'Front loader',
  skip_loader: 'Skip loader',
  roro: 'Roll-on roll-off',
};

export const ODOMETER_UNIT_LABELS: Record<Vehicle['odometerUnit'], string> = {
  km: 'km',
  mi: 'miles',
};

export const TASK_TYPE_LABELS: Record<TaskType, string> = {
  bin_collection: 'Bin collection',
  skip_delivery: 'Skip delivery',
  skip_collection: 'Skip collection',
  skip_exchange: 'Skip exchange',
};

export const WEIGH_KIND_LABELS: Record<WeighKind, string> = { gross: 'Gross', tare: 'Tare' };

export const TICKET_CATEGORY_LABELS: Record<Ticket['category'], string> = {
  incident: 'Incident',
  access: 'Access',
  damage: 'Damage',
  contamination: 'Contamination',
  other: 'Other',
};

export const CHANGE_LABELS: Record<ChangeType, string> = {
  'session.start': 'Vehicle scan',
  'session.odometer': 'Odometer reading',
  'session.end': 'Left vehicle',
  'break.start': 'Break started',
  'break.end': 'Break ended',
  'shift.confirm': 'Long shift confirmed',
  'shift.end': 'Shift ended',
  'task.create': 'New task',
  'task.start': 'Task started',
  'task.arrive': 'Arrived on site',
  'task.noOneOnSite': 'No one on site',
  'task.complete': 'Task completed',
  'task.fail': 'Task failed',
  'bin.scan': 'Bin scan',
  'photo.add': 'Photo',
  'signature.add': 'Signature',
  'weigh.request': 'Weigh request',
  'weigh.manual': 'Typed weight',
  'ticket.create': 'New ticket',
  'ticket.reply': 'Ticket reply',
  'proximity.record': 'Proximity alert',
  'tracking.report': 'Tracking status',
};
