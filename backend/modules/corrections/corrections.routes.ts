import { listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id as uuid } from '../../core/schemas';
import { sessionRecord } from '../sessions/sessions.validation';
import { correctionRecord, shiftRecord } from '../shifts/shifts.validation';
import { corrections } from './corrections.model';
import { addSession, correctSession, endSession } from './corrections.sessions';
import { correctShift, endShift } from './corrections.shifts';
import {
  missedSession,
  officeEnding,
  sessionCorrection,
  shiftCorrection,
} from './corrections.validation';

export const correctionRoutes = [
  officeRoute('POST /v1/office/sessions/:id/end', {
    summary: 'End a session that the driver forgot',
    body: officeEnding,
    answer: sessionRecord,
    handle: ({ write, office, id, body: { reason, at } }) =>
      write((tx) => endSession(tx, id, at, { by: office.keyName, reason })),
  }),
  officeRoute('POST /v1/office/shifts/:id/end', {
    summary: 'End a shift that the driver forgot, and its session with it',
    body: officeEnding,
    answer: shiftRecord,
    handle: ({ write, office, id, body: { reason, at } }) =>
      write((tx) => endShift(tx, id, at, { by: office.keyName, reason })),
  }),
  officeRoute('PATCH /v1/office/shifts/:id', {
    summary: "Correct a shift's times, breaks or driver. Its sessions follow it.",
    body: shiftCorrection,
    answer: shiftRecord,
    handle: ({ write, office, id, body: { reason, ...asked } }) =>
      write((tx) => correctShift(tx, id, asked, { by: office.keyName, reason })),
  }),
  officeRoute('PATCH /v1/office/sessions/:id', {
    summary: "Correct a session's times, vehicle or odometer, or void its scan",
    body: sessionCorrection,
    answer: sessionRecord,
    handle: ({ write, office, id, body: { reason, ...asked } }) =>
      write((tx) => correctSession(tx, id, asked, { by: office.keyName, reason })),
  }),
  officeRoute('POST /v1/office/sessions', {
    summary: "Add a session that no phone recorded, in the driver's shift or a new one",
    body: missedSession,
    status: 201,
    answer: sessionRecord,
    handle: ({ write, office, body: { reason, ...asked } }) =>
      write((tx) => addSession(tx, asked, { by: office.keyName, reason })),
  }),
  listRoute('/v1/office/corrections', corrections, {
    summary: 'List corrections, with what each replaced',
    record: correctionRecord,
    parameters: { recordId: [uuid, 'r.record_id = ?'], ...periodOf('at') },
  }),
];
