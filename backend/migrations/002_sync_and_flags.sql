-- Every change as the phone sent it, with the correction that was made to its times.
create table applied_changes (
  operator_id uuid not null references operators,
  id uuid not null,
  type text not null,
  phone_at timestamptz not null,
  clock_shift_ms bigint not null,
  data jsonb not null,
  received_at timestamptz not null,
  primary key (operator_id, id)
);

-- The records that phones keep, each at the position of its latest change. Positions are drawn
-- under the company's write lock, so within a company they become visible in order.
create table feed (
  kind text not null,
  record_id uuid not null,
  company_id uuid not null,
  -- Null when every phone of the company gets the record.
  operator_id uuid,
  -- A record leaves the feed with its root: a photo with its task, a task by itself.
  root_id uuid not null,
  retire_at timestamptz,
  position bigserial,
  primary key (record_id, kind)
);
create index on feed (company_id, position);

create table flags (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  record_kind text not null,
  record_id uuid not null,
  name text not null,
  raised_at timestamptz not null,
  seen_at timestamptz,
  cleared boolean not null default false,
  unique (record_id, record_kind, name)
);
create index on flags (company_id, raised_at, id);
create index on flags (company_id, raised_at, id) where seen_at is null and not cleared;
