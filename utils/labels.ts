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
