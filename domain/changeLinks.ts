import type { Action } from './changes';
import type { RecordKind } from './records';

export interface ChangeLinks {
  /** The record that the change is about: what the badge counts, and what a flag points at. */
  kind: RecordKind;
  id: string;
  creates: string[];
  /** Records that the server must hold before it can take this change. */
  needs: (string | null)[];
}

const edits = (kind: RecordKind, id: string): ChangeLinks => ({
  kind,
  id,
  creates: [],
  needs: [id],
});
const adds = (kind: RecordKind, id: string, ...needs: (string | null)[]): ChangeLinks => ({
  kind,
  id,
  creates: [id],
  needs,
});

export function linksOf({ type, data }: Action): ChangeLinks {
  switch (type) {
    case 'session.start':
      // The shift may be on the server already, so a refused scan must not hold back its hours.
      return adds('sessions', data.sessionId);
    case 'session.odometer':
    case 'session.end':
    case 'proximity.record':
    case 'tracking.report':
      return edits('sessions', data.sessionId);
    case 'break.start':
      return { ...edits('shifts', data.shiftId), creates: [data.breakId] };
    case 'break.end':
      return { ...edits('shifts', data.shiftId), needs: [data.shiftId, data.breakId] };
    case 'shift.confirm':
    case 'shift.end':
      return edits('shifts', data.shiftId);
    case 'task.create':
      return adds('tasks', data.taskId);
    case 'task.start':
    case 'task.arrive':
    case 'task.noOneOnSite':
    case 'task.complete':
    case 'task.fail':
      return edits('tasks', data.taskId);
    case 'bin.scan':
      return adds('binScans', data.scanId, data.taskId);
    case 'photo.add':
      return adds('photos', data.photoId, data.parentId);
    case 'signature.add':
      return adds('signatures', data.signatureId, data.taskId);
    case 'weigh.request':
    case 'weigh.manual':
      return adds('weighs', data.weighId, data.taskId);
    case 'ticket.create':
      return adds('tickets', data.ticketId, data.taskId);
    case 'ticket.reply':
      return adds('messages', data.messageId, data.ticketId);
  }
}
