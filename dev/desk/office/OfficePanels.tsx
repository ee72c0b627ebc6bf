import dayjs from 'dayjs';

import type { Flag } from '../../../backend/modules/flags/flags.model';
import { typedWeightKg } from '../../../domain/input/numbers';
import type { Ticket, TicketMessage, WeighRequest } from '../../../domain/records';
import { Action, Field, Form } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { inWords } from '../parts/words';
import { useOffice, useOfficeList } from './officeContext';
import { TasksPanel } from './TasksPanel';

const USUAL_WEIGHT_KG = { gross: '18,400', tare: '11,200' };

function WeighbridgePanel() {
  const { client } = useOffice();
  const pending = useOfficeList<WeighRequest & { registration: string }>('/weigh-requests/pending');

  async function answer({ id, requestedAt }: WeighRequest, typed: string) {
    const ticketNo = `WB-${dayjs(requestedAt).format('HHmmss')}`;
    await client.post(`/weigh-requests/${id}/result`, { weightKg: typedWeightKg(typed), ticketNo });
    return `Sent as ticket ${ticketNo}.`;
  }

  return (
    <Panel mark="scale" title="Weighbridge" wide>
      {pending.length === 0 && (
        <p className="muted">Nobody is waiting. Ask for a weigh in a task.</p>
      )}
      {pending.map((weigh) => (
        <Form key={weigh.id} submit="Send weight" run={(field) => answer(weigh, field('weight'))}>
          <Field
            name="weight"
            label={`${weigh.registration}: ${weigh.kind} weight in kg`}
            inputMode="numeric"
            defaultValue={USUAL_WEIGHT_KG[weigh.kind]}
          />
        </Form>
      ))}
    </Panel>
  );
}

function TicketThread({ ticket }: { ticket: Ticket }) {
  const { client } = useOffice();
  const path = `/tickets/${ticket.id}`;
  const messages = useOfficeList<TicketMessage>(`${path}/messages`);
  return (
    <li>
      <span className="grow">
        <strong>{inWords(ticket.category)}:</strong> {ticket.notes}
        {messages.map(({ id, author, body }) => (
          <small key={id}>
            {author === 'office' ? 'Office' : 'Driver'}: {body}
          </small>
        ))}
      </span>
      <Action run={() => client.patch(path, { status: 'closed' }).then(() => 'Ticket closed.')}>
        Close ticket
      </Action>
      <Form
        submit="Send reply"
        run={(field) =>
          client.post(`${path}/messages`, { body: field('body') }).then(() => 'Reply sent.')
        }
      >
        <Field name="body" label="Reply" required />
      </Form>
    </li>
  );
}

function TicketsPanel() {
  const tickets = useOfficeList<Ticket>('/tickets').filter(({ status }) => status !== 'closed');
  return (
    <Panel mark="chatbubbles" title="Tickets" wide>
      <ul className="rows">
        {tickets.length === 0 && <li className="muted">None is open. Raise one on the phone.</li>}
        {tickets.map((ticket) => (
          <TicketThread key={ticket.id} ticket={ticket} />
        ))}
      </ul>
    </Panel>
  );
}

function FlagsPanel() {
  const { client } = useOffice();
  const flags = useOfficeList<Flag>('/flags?seen=false');
  return (
    <Panel mark="flag" title="Flags" wide>
      <ul className="rows">
        {flags.length === 0 && <li className="muted">Nothing needs a look.</li>}
        {flags.map(({ id, meaning, recordKind, raisedAt }) => (
          <li key={id}>
            <span className="grow">
              {meaning}
              <small>
                {inWords(recordKind)} · {dayjs(raisedAt).format('ddd HH:mm')}
              </small>
            </span>
            <Action run={async () => void (await client.patch(`/flags/${id}`, { seen: true }))}>
              Mark seen
            </Action>
          </li>
        ))}
      </ul>
    </Panel>
  );
}

export function OfficePanels() {
  return (
    <>
      <TasksPanel />
      <WeighbridgePanel />
      <TicketsPanel />
      <FlagsPanel />
    </>
  );
}
