import type { Change, TelemetryType } from '../changes';
import {
  newBinScan,
  newPhoto,
  newReply,
  newSignature,
  newTicket,
  ticketStatusAfter,
} from '../newRecords';
import type { Operator } from '../records';
import { withBreakEnded, withBreakStarted } from '../shifts';
import { driverTask, newTask, stepEffect } from '../tasks';
import { manualWeighEffect, requestedWeigh } from '../weighing';
import { Draft, type RecordSet } from './recordSet';
import { endSession, endShift, noteOdometer, startSession } from './replayWorkday';

function replayChange(draft: Draft, change: Change, by: Operator): unknown {
  const { at } = change;
  switch (change.type) {
    case 'session.start':
      return startSession(draft, change, by);
    case 'session.odometer':
      return noteOdometer(draft, change.data.sessionId, 'startOdometer', change.data.startOdometer);
    case 'session.end':
      endSession(draft, change.data.sessionId, at);
      return noteOdometer(draft, change.data.sessionId, 'endOdometer', change.data.endOdometer);
    case 'break.start':
    case 'break.end': {
      const rule = change.type === 'break.start' ? withBreakStarted : withBreakEnded;
      const { shiftId, breakId } = change.data;
      return draft.edit('shifts', shiftId, ({ breaks }) => ({ breaks: rule(breaks, breakId, at) }));
    }
    case 'shift.confirm':
      return draft.edit('shifts', change.data.shiftId, () => ({ confirmedAt: at }));
    case 'shift.end':
      return endShift(draft, change);
    case 'task.create':
      return draft.add('tasks', newTask(driverTask(change, by.companyId), at));
    case 'task.start':
    case 'task.arrive':
    case 'task.noOneOnSite':
    case 'task.complete':
    case 'task.fail':
      return draft.edit('tasks', change.data.taskId, (task) => stepEffect(task, change, by.id));
    case 'bin.scan': {
      const task = draft.records.tasks.get(change.data.taskId);
      return task && draft.add('binScans', newBinScan(change, task));
    }
    case 'photo.add':
      return draft.add('photos', { ...newPhoto(change), remoteUrl: null, uploadState: 'pending' });
    case 'signature.add':
      return draft.add('signatures', newSignature(change));
    case 'weigh.request':
      return draft.add('weighs', requestedWeigh(change, by.id));
    case 'weigh.manual':
      draft.add('weighs', requestedWeigh(change, by.id));
      return draft.edit('weighs', change.data.weighId, (weigh) => manualWeighEffect(weigh, change));
    case 'ticket.create':
      return draft.add('tickets', newTicket(change, by.id));
    case 'ticket.reply': {
      const reply = newReply(change);
      if (!draft.add('messages', reply)) return;
      return draft.edit('tickets', reply.ticketId, () => ({ status: ticketStatusAfter(reply) }));
    }
    default:
      return change.type satisfies TelemetryType;
  }
}

/** Records as they will be once the server has these changes. Replaying one twice does no harm. */
export function replayChanges(records: RecordSet, changes: Change[], by: Operator): RecordSet {
  const draft = new Draft(records);
  for (const change of changes) replayChange(draft, change, by);
  return draft.records;
}
