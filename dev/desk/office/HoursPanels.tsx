import dayjs from 'dayjs';
import { useState } from 'react';

import type { SessionRecord } from '../../../backend/modules/sessions/sessions.model';
import type { ShiftRecord } from '../../../backend/modules/shifts/shifts.model';
import type { Correction, Operator } from '../../../domain/records';
import { Panel } from '../parts/Panel';
import { inWords } from '../parts/words';
import { MissedSessionForm, SessionForm, ShiftForm } from './HoursForms';
import { useOfficeList } from './officeContext';

const SHIFTS_SHOWN = 6;

const span = (start: string, end: string | null) =>
  `${dayjs(start).format('ddd HH:mm')} to ${end ? dayjs(end).format('ddd HH:mm') : 'now'}`;

function ShiftEditor({ shift, drivers }: { shift: ShiftRecord; drivers: Operator[] }) {
  const sessions = useOfficeList<SessionRecord>(`/sessions?shiftId=${shift.id}`);
  const corrections = useOfficeList<Correction>('/corrections').filter(({ recordId }) =>
    [shift, ...sessions].some(({ id }) => id === recordId),
  );
  return (
    <>
      <li>
        <ShiftForm shift={shift} drivers={drivers} />
      </li>
      {sessions.map((session) => (
        <li key={session.id}>
          <span className="grow">
            {session.registration}, {session.void ? 'void' : span(session.startAt, session.endAt)}
          </span>
          <SessionForm session={session} />
        </li>
      ))}
      {corrections.map(({ id, at, by, reason }) => (
        <li key={id} className="muted">
          {by}, {dayjs(at).format('ddd HH:mm')}: {reason}
        </li>
      ))}
    </>
  );
}

function ShiftRow({ shift, drivers }: { shift: ShiftRecord; drivers: Operator[] }) {
  const [isOpen, setOpen] = useState(false);
  const { operatorId, clockIn, clockOut, workedMinutes, flags } = shift;
  return (
    <>
      <li>
        <span className="grow">
          <strong>{drivers.find(({ id }) => id === operatorId)?.name}</strong>, {workedMinutes} min
          <small>{[span(clockIn, clockOut), ...flags.map(inWords)].join(' · ')}</small>
        </span>
        <button type="button" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
          Correct
        </button>
      </li>
      {isOpen && <ShiftEditor shift={shift} drivers={drivers} />}
    </>
  );
}

export function HoursPanels() {
  const drivers = useOfficeList<Operator>('/operators');
  const shifts = useOfficeList<ShiftRecord>('/shifts').slice(-SHIFTS_SHOWN).reverse();
  return (
    <>
      <Panel mark="time" title="Hours" wide>
        <ul className="rows">
          {shifts.length === 0 && <li className="muted">Nobody has clocked in yet.</li>}
          {shifts.map((shift) => (
            <ShiftRow key={shift.id} shift={shift} drivers={drivers} />
          ))}
        </ul>
      </Panel>
      <Panel mark="add-circle" title="Missed session" hint="For work that no phone recorded." wide>
        <MissedSessionForm drivers={drivers} />
      </Panel>
    </>
  );
}
