alter table sign_ins add column recent_errors jsonb not null default '[]';

alter table weigh_requests
  add column attempt integer not null default 1,
  add column requested_weighbridge_id uuid references weighbridges,
  add column bridge_ticket_no text,
  add column extra_results jsonb not null default '[]';

-- A weight typed with no request has one time for both. Beside a typed weight, the one ticket
-- number could be the driver's or the bridge's, so it stays where it is.
update weigh_requests
set requested_weighbridge_id = weighbridge_id,
  bridge_ticket_no = case when status = 'weighed' then ticket_no end
where status <> 'manual' or weighed_at <> requested_at;

alter table tickets
  add column position_at timestamptz,
  add column handled_at timestamptz,
  add column read_up_to timestamptz;

update tickets set handled_at = reply.at, read_up_to = reply.at
from (
  select ticket_id, max(sent_at) as at from ticket_messages where author = 'office' group by 1
) reply
where reply.ticket_id = tickets.id;
