import Joi from 'joi';

import type { ChangeData, DriverTaskFields, StepData } from '../../../domain/changes';
import { typedChipCode } from '../../../domain/input/codes';
import { LIMITS } from '../../../domain/limits';
import {
  TASK_STATUSES,
  TASK_TYPES,
  type EarlierAttempt,
  type Place,
  type Task,
} from '../../../domain/records';
import type { WireError } from '../../../domain/wire';
import {
  calendarDate,
  coordinates,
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
  wholeNumber,
  wireError,
  withWholePlace,
} from '../../core/schemas';
import type { TaskWithSteps } from './tasks.model';
import { STEP_TYPES, type Step } from './tasks.steps';

const TASKS_PER_IMPORT = 500;

export type TaskPlan = Pick<Task, 'assignedVehicleId' | 'scheduledDate'>;
export type OfficeTaskFields = DriverTaskFields &
  TaskPlan &
  Pick<Task, 'externalId' | 'expectedBinChips' | 'sortOrder'>;

export interface ImportResult {
  externalId: string;
  status: 'added' | 'updated' | 'unchanged' | 'refused';
  id?: string;
  error?: WireError;
}

/** 0,0 is what a program sends when it has no position. */
export const withRealPlace = <T extends Partial<Place>>(schema: Joi.ObjectSchema<T>) =>
  withWholePlace(schema).custom((value: T) =>
    value.lat === 0 && value.lng === 0 ? { ...value, lat: null, lng: null } : value,
  );

export const chipText = Joi.string().max(4 * LIMITS.chipCode);
export const attempt = wholeNumber(1_000_000).min(1);
export const ofAttempt = {
  attempt: attempt
    .optional()
    .description("The task's attempt that this is part of. Left out, it goes by vehicle and time."),
};

const driverFields = {
  type: oneOf(TASK_TYPES),
  customerName: name,
  address: text(LIMITS.address),
  ...place,
  containerSize: name.allow('').default(''),
  instructions: text(LIMITS.notes).allow('').default(''),
  orderRef: name.allow(null, '').default(null),
};

const planFields = {
  assignedVehicleId: id.allow(null).default(null),
  scheduledDate: calendarDate.allow(null).default(null),
};

const officeFields = {
  ...driverFields,
  ...planFields,
  externalId: name.allow(null).default(null).description('Your own id, unique in the company'),
  expectedBinChips: Joi.array()
    .max(LIMITS.chipsPerTask)
    .items(chipText.custom(typedChipCode))
    .custom((chips: string[]) => [...new Set(chips)])
    .default([]),
  sortOrder: Joi.number()
    .integer()
    .allow(null)
    .default(null)
    .description('Lowest first, null last'),
};

// A program may send a whole Task, with the fields that the server sets.
const SET_BY_SERVER = ['companyId', 'updatedAt', 'completedAt', 'failReason'];
const asNew = {
  source: Joi.valid('office').default('office'),
  status: Joi.valid('assigned').default('assigned'),
};

export const newOfficeTask = ignoring(
  SET_BY_SERVER,
  withRealPlace(
    shape<OfficeTaskFields & { id?: string; source: 'office'; status: 'assigned' }>({
      ...officeFields,
      ...asNew,
      id: id
        .optional()
        .description('Give your own, and a repeated request cannot add the task twice'),
    }),
  ),
);
export const taskEdits = withRealPlace(edits<OfficeTaskFields>(officeFields));
export const newPlan = edits<TaskPlan>(planFields).min(0);

export const importedTask = ignoring(SET_BY_SERVER, taskEdits)
  .append<Partial<OfficeTaskFields> & { externalId: string }>({
    externalId: name.required(),
    ...{ source: asNew.source.strip(), status: asNew.status.strip() },
  })
  .required();
export const neededByNewTask = shape<Pick<Task, 'type' | 'customerName' | 'address'>>({
  type: Joi.any(),
  customerName: Joi.any(),
  address: Joi.any(),
}).unknown();
export const importOf = (task: Joi.Schema) =>
  shape<{ tasks: unknown[] }>({ tasks: Joi.array().max(TASKS_PER_IMPORT).items(task.optional()) });
export const importAnswer = shape({
  results: Joi.array().items(
    shape<ImportResult>({
      externalId: Joi.string().allow(''),
      status: oneOf(['added', 'updated', 'unchanged', 'refused']),
      id: id.optional(),
      error: wireError.optional(),
    }),
  ),
});

export const taskCreated = withRealPlace(
  shape<ChangeData['task.create']>({
    ...driverFields,
    taskId: id,
    vehicleId: id,
    pinnedByDriver: Joi.boolean().optional().description('False if the pin came with a suggestion'),
  }),
);
const stepFields = {
  taskId: id,
  ...ofAttempt,
  lat: coordinates.lat.allow(null).optional(),
  lng: coordinates.lng.allow(null).optional(),
};
export const taskStep = withRealPlace(shape<StepData>(stepFields));
export const taskFailed = withRealPlace(
  shape<ChangeData['task.fail']>({ ...stepFields, reason: text(LIMITS.notes) }),
);
export const noOneOnSite = shape<ChangeData['task.noOneOnSite']>({
  taskId: id,
  ...ofAttempt,
  noOneOnSite: Joi.boolean(),
});

const progressFields = {
  status: oneOf(TASK_STATUSES),
  failReason: Joi.string().allow(null),
  noOneOnSite: Joi.boolean(),
  completedAt: instant.allow(null),
  finishedAt: instant.allow(null).description('When it was completed or failed'),
  finishedBy: id.allow(null),
};

const recordFields = {
  ...officeFields,
  ...progressFields,
  id,
  companyId: id,
  source: oneOf(['office', 'driver']),
  pinnedByDriver: Joi.boolean().description('Such a pin stays when the address is reworded'),
  dueFrom: instant.allow(null).description("When scheduledDate begins in the company's time zone"),
  attempt: attempt.description('The attempt that the status is of, and whose proof counts'),
  earlierAttempts: Joi.array().items(
    shape<EarlierAttempt>({ ...planFields, ...progressFields, endedAt: instant }),
  ),
  createdAt: instant,
  updatedAt: instant,
  cancelledAt: instant.allow(null),
  flags: flagNames,
};

export const taskRecord = shape<Task>(recordFields);

export const taskWithStepsRecord = shape<TaskWithSteps>({
  ...recordFields,
  steps: Joi.array().items(
    shape<Step>({
      type: oneOf(STEP_TYPES),
      at: instant,
      operatorId: id,
      attempt,
      ...place,
      distanceM: Joi.number().allow(null).description("From the task's pin"),
      failReason: progressFields.failReason,
    }),
  ),
});
