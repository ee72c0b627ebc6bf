import type { Ticket, TicketMessage } from '../../../domain/records';
import { Action, Field, Form } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { inWords } from '../parts/words';
import { useOffice, useOfficeList } from './officeContext';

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

export function TicketsPanel() {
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
