import { randomUUID } from 'node:crypto';
import Joi from 'joi';

import { searchKey, searchWords } from '../../../domain/input/search';
import { TASK_STATUSES } from '../../../domain/records';
import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { calendarDate, id, instant, name, oneOf } from '../../core/schemas';
import { importTasks } from './tasks.import';
import { HOLDS_WORDS, tasksWithSteps } from './tasks.model';
import { addTask, cancelTask, editTask, reopenTask } from './tasks.service';
import {
  importAnswer,
  importedTask,
  importOf,
  newOfficeTask,
  newPlan,
  taskEdits,
  taskRecord,
  taskWithStepsRecord,
} from './tasks.validation';

export const taskRoutes = [
  listRoute('/v1/office/tasks', tasksWithSteps, {
    summary: 'List tasks',
    record: taskWithStepsRecord,
    parameters: {
      vehicleId: [id, 'r.assigned_vehicle_id = ?'],
      externalId: [name, 'r.external_id = ?'],
      orderRef: [
        name.custom(searchKey).description('Ignores case and separators'),
        'r.order_key = ?',
      ],
      q: [
        name
          .custom(searchWords)
          .description('Words of the customer and address, or an order reference'),
        HOLDS_WORDS,
      ],
      status: [oneOf(TASK_STATUSES), 'r.status = ?'],
      scheduledDate: [calendarDate, 'r.scheduled_date = ?'],
      cancelled: [Joi.boolean(), '(r.cancelled_at is not null) = ?'],
      updatedFrom: [
        instant.description('Changed on the server at or after this time'),
        'r.updated_at >= ?',
      ],
      ...periodOf('created_at'),
    },
  }),
  getRoute('/v1/office/tasks/:id', tasksWithSteps, taskWithStepsRecord),
  officeRoute('POST /v1/office/tasks', {
    summary: 'Add a task',
    body: newOfficeTask,
    status: 201,
    answer: taskRecord,
    handle: ({ write, body: { id = randomUUID(), ...fields } }) =>
      write((tx) => addTask(tx, { ...fields, id, companyId: tx.companyId })),
  }),
  officeRoute('PUT /v1/office/tasks', {
    summary: 'Add or update tasks by your own ids. An update leaves out what it does not change.',
    body: importOf(Joi.any()),
    documentedBody: importOf(importedTask),
    answer: importAnswer,
    handle: importTasks,
  }),
  officeRoute('PATCH /v1/office/tasks/:id', {
    summary: "Edit or move a task. A new address without coordinates clears the office's old ones.",
    body: taskEdits,
    answer: taskRecord,
    handle: ({ write, id, body }) => write((tx) => editTask(tx, id, body)),
  }),
  officeRoute('POST /v1/office/tasks/:id/cancel', {
    summary: 'Cancel a task',
    answer: taskRecord,
    handle: ({ write, id }) => write((tx) => cancelTask(tx, id)),
  }),
  officeRoute('POST /v1/office/tasks/:id/reopen', {
    summary: 'Begin another attempt at a completed, failed or cancelled task',
    body: newPlan,
    answer: taskRecord,
    handle: ({ write, id, body }) => write((tx) => reopenTask(tx, id, body)),
  }),
];
