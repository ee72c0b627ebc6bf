import { randomUUID } from 'node:crypto';
import Joi from 'joi';

import { TASK_STATUSES } from '../../../domain/records';
import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { calendarDate, id, instant, oneOf } from '../../core/schemas';
import { tasks } from './tasks.model';
import { addTask, cancelTask, editTask } from './tasks.service';
import { newOfficeTask, taskEdits, taskRecord } from './tasks.validation';

export const taskRoutes = [
  listRoute('/v1/office/tasks', tasks, {
    summary: 'List tasks',
    record: taskRecord,
    parameters: {
      vehicleId: [id, 'r.assigned_vehicle_id = ?'],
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
  getRoute('/v1/office/tasks/:id', tasks, taskRecord),
  officeRoute('POST /v1/office/tasks', {
    summary: 'Add a task',
    body: newOfficeTask,
    status: 201,
    answer: taskRecord,
    handle: ({ write, body: { id = randomUUID(), ...fields } }) =>
      write((tx) => addTask(tx, { ...fields, id, companyId: tx.companyId }, tx.now)),
  }),
  officeRoute('PATCH /v1/office/tasks/:id', {
    summary: 'Edit or reassign a task. A new address without coordinates clears the old ones.',
    body: taskEdits,
    answer: taskRecord,
    handle: ({ write, id, body }) => write((tx) => editTask(tx, id, body)),
  }),
  officeRoute('POST /v1/office/tasks/:id/cancel', {
    summary: 'Cancel a task',
    answer: taskRecord,
    handle: ({ write, id }) => write((tx) => cancelTask(tx, id)),
  }),
];
