import type Joi from 'joi';

import type { ChangeData, ChangeType } from '../../../domain/changes';
import { reportTracking } from '../fleet/fleet.changes';
import { trackingReport } from '../fleet/fleet.validation';
import { addPhoto } from '../photos/photos.service';
import { photoTaken } from '../photos/photos.validation';
import { addBinScan, addSignature } from '../proof/proof.service';
import { binScanned, signatureTaken } from '../proof/proof.validation';
import { recordProximity } from '../proximity/proximity.service';
import { proximityHeard } from '../proximity/proximity.validation';
import { endSession, noteStartOdometer, startSession } from '../sessions/sessions.service';
import { sessionEnded, sessionOdometer, sessionStarted } from '../sessions/sessions.validation';
import { confirmShift, endShift, noteBreak } from '../shifts/shifts.service';
import { breakNoted, shiftConfirmed, shiftEnded } from '../shifts/shifts.validation';
import { addDriverTask, takeTaskStep } from '../tasks/tasks.changes';
import { noOneOnSite, taskCreated, taskFailed, taskStep } from '../tasks/tasks.validation';
import { raiseTicket, replyAsDriver } from '../tickets/tickets.service';
import { driverReply, ticketRaised } from '../tickets/tickets.validation';
import { noteManualWeight, requestWeigh } from '../weighing/weighing.service';
import { manualWeight, weighRequested } from '../weighing/weighing.validation';
import type { ChangeHandler } from './changes.handler';

/** For each type of change, the shape of its data and what applies it. */
export const CHANGE_TYPES: {
  [T in ChangeType]: { data: Joi.ObjectSchema<ChangeData[T]>; apply: ChangeHandler<T> };
} = {
  'session.start': { data: sessionStarted, apply: startSession },
  'session.odometer': { data: sessionOdometer, apply: noteStartOdometer },
  'session.end': { data: sessionEnded, apply: endSession },
  'break.start': { data: breakNoted, apply: noteBreak },
  'break.end': { data: breakNoted, apply: noteBreak },
  'shift.confirm': { data: shiftConfirmed, apply: confirmShift },
  'shift.end': { data: shiftEnded, apply: endShift },
  'task.create': { data: taskCreated, apply: addDriverTask },
  'task.start': { data: taskStep, apply: takeTaskStep },
  'task.arrive': { data: taskStep, apply: takeTaskStep },
  'task.noOneOnSite': { data: noOneOnSite, apply: takeTaskStep },
  'task.complete': { data: taskStep, apply: takeTaskStep },
  'task.fail': { data: taskFailed, apply: takeTaskStep },
  'bin.scan': { data: binScanned, apply: addBinScan },
  'photo.add': { data: photoTaken, apply: addPhoto },
  'signature.add': { data: signatureTaken, apply: addSignature },
  'weigh.request': { data: weighRequested, apply: requestWeigh },
  'weigh.manual': { data: manualWeight, apply: noteManualWeight },
  'ticket.create': { data: ticketRaised, apply: raiseTicket },
  'ticket.reply': { data: driverReply, apply: replyAsDriver },
  'proximity.record': { data: proximityHeard, apply: recordProximity },
  'tracking.report': { data: trackingReport, apply: reportTracking },
};
