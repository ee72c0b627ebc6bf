import type { Change } from '../../domain/changes';
import type { RecordSet } from '../../domain/replay/recordSet';
import type { SyncTrouble } from '../../stores/syncStore';
import { TICKET_CATEGORY_LABELS } from '../../utils/labels';

const NOTES_SHOWN = 40;
const SAFE = 'Saved work stays on this phone, and is sent as soon as it can be.';

export const TROUBLE_WORDS: Record<SyncTrouble, Record<'badge' | 'title' | 'detail', string>> = {
  offline: { badge: 'Offline', title: 'You are offline', detail: SAFE },
  no_answer: {
    badge: 'No answer',
    title: 'The server is not answering',
    detail: `It may be down, or the signal too weak. ${SAFE}`,
  },
  server: { badge: 'Paused', title: 'The server is having trouble', detail: SAFE },
  needs_password: { badge: 'Paused', title: 'Syncing needs your password', detail: SAFE },
  phone_storage: { badge: 'Paused', title: 'The phone’s storage is full or locked', detail: SAFE },
  app_fault: {
    badge: 'Paused',
    title: 'Binnacle has a fault',
    detail: `Tell the office if this lasts. ${SAFE}`,
  },
  update_required: {
    badge: 'Update',
    title: 'Update Binnacle',
    detail: 'Your work is still sent, but nothing new arrives from the office until you update.',
  },
};

type Ids = Partial<Record<'parentId' | 'ticketId' | 'taskId' | 'sessionId', string | null>>;

/** The ticket, task or vehicle that a change is about, as the driver knows it. */
export function subjectOf({ data }: Change, records: RecordSet) {
  const { parentId, ticketId, taskId, sessionId } = data as Ids;
  const ticket = records.tickets.get(parentId ?? ticketId ?? '');
  if (ticket) {
    const letters = [...ticket.notes.replace(/\s+/g, ' ')];
    const notes =
      letters.slice(0, NOTES_SHOWN).join('') + (letters.length > NOTES_SHOWN ? '…' : '');
    return `${TICKET_CATEGORY_LABELS[ticket.category]}: ${notes}`;
  }
  const weigh = records.weighs.get(parentId ?? '');
  const task = records.tasks.get(weigh?.taskId ?? parentId ?? taskId ?? '');
  const session = records.sessions.get(sessionId ?? '');
  return task?.customerName ?? records.vehicles.get(session?.vehicleId ?? '')?.registration;
}
