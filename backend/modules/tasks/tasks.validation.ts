import Joi from 'joi';

import type { ChangeData, DriverTaskFields } from '../../../domain/changes';
import { typedChipCode } from '../../../domain/input/codes';
import { LIMITS } from '../../../domain/limits';
import { TASK_STATUSES, TASK_TYPES, type Task } from '../../../domain/records';
import {
  calendarDate,
  edits,
  flagNames,
  id,
  ignoring,
  instant,
  name,
  oneOf,
  place,
  shape,
  text,
  withWholePlace,
} from '../../core/schemas';

export type OfficeTaskFields = DriverTaskFields &
  Pick<Task, 'assignedVehicleId' | 'expectedBinChips' | 'scheduledDate' | 'sortOrder'>;

export const chipCode = Joi.string()
  .max(4 * LIMITS.chipCode)
  .custom(typedChipCode);

const driverFields = {
  type: oneOf(TASK_TYPES),
  customerName: name,
  address: text(LIMITS.address),
  ...place,
  containerSize: name.allow('').default(''),
  instructions: text(LIMITS.notes).allow('').default(''),
  orderRef: name.allow(null, '').default(null),
};

const officeFields = {
  ...driverFields,
  assignedVehicleId: id.allow(null).default(null),
  expectedBinChips: Joi.array()
    .max(LIMITS.chipsPerTask)
    .items(chipCode)
    .custom((chips: string[]) => [...new Set(chips)])
    .default([]),
  scheduledDate: calendarDate.allow(null).default(null),
  sortOrder: Joi.number()
    .integer()
    .allow(null)
    .default(null)
    .description('Lowest first, null last'),
};

export const newOfficeTask = ignoring(
  ['companyId', 'updatedAt', 'completedAt', 'failReason'],
  withWholePlace(
    shape<OfficeTaskFields & { id?: string; source: 'office'; status: 'assigned' }>({
      ...officeFields,
      source: Joi.valid('office').default('office'),
      status: Joi.valid('assigned').default('assigned'),
      id: id
        .optional()
        .description('Give your own, and a repeated request cannot add the task twice'),
    }),
  ),
);
export const taskEdits = withWholePlace(edits<OfficeTaskFields>(officeFields));

export const taskCreated = withWholePlace(
  shape<ChangeData['task.create']>({ ...driverFields, taskId: id, vehicleId: id }),
);
export const taskStep = shape<{ taskId: string }>({ taskId: id });
export const taskFailed = shape<ChangeData['task.fail']>({
  taskId: id,
  reason: text(LIMITS.notes),
});
export const noOneOnSite = shape<ChangeData['task.noOneOnSite']>({
  taskId: id,
  noOneOnSite: Joi.boolean(),
});

export const taskRecord = shape<Task>({
  ...officeFields,
  id,
  companyId: id,
  source: oneOf(['office', 'driver']),
  dueFrom: instant.allow(null).description("When scheduledDate begins in the company's time zone"),
  status: oneOf(TASK_STATUSES),
  failReason: Joi.string().allow(null),
  noOneOnSite: Joi.boolean(),
  createdAt: instant,
  updatedAt: instant,
  completedAt: instant.allow(null),
  finishedAt: instant.allow(null).description('When it was completed or failed'),
  finishedBy: id.allow(null),
  cancelledAt: instant.allow(null),
  flags: flagNames,
});
