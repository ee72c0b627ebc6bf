create table tasks (
  id uuid primary key,
  company_id uuid not null references companies,
  assigned_vehicle_id uuid references vehicles,
  source text not null,
  type text not null,
  customer_name text not null,
  address text not null,
  lat double precision,
  lng double precision,
  container_size text not null,
  expected_bin_chips text[] not null,
  instructions text not null,
  order_ref text,
  scheduled_date date,
  sort_order bigint,
  status text not null,
  fail_reason text,
  no_one_on_site boolean not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  completed_at timestamptz,
  finished_at timestamptz,
  finished_by uuid references operators,
  cancelled_at timestamptz
);
create index on tasks (company_id, created_at, id);
create index on tasks (assigned_vehicle_id, created_at, id);
create index on tasks (company_id, scheduled_date, created_at, id);
create index on tasks (company_id, status, created_at, id) where status <> 'completed';
create index on tasks (company_id, created_at, id) where cancelled_at is not null;
create index on tasks (company_id, updated_at);

create extension if not exists pg_trgm;

create table addresses (
  company_id uuid not null references companies,
  search_hash bytea not null,
  search_key text not null,
  customer_name text not null,
  address text not null,
  lat double precision,
  lng double precision,
  used_at timestamptz not null,
  primary key (company_id, search_hash)
);
-- One for words that few addresses hold, and one for words that many do.
create index on addresses using gin (search_key gin_trgm_ops) with (fastupdate = off);
create index on addresses (company_id, used_at);

create table bin_scans (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  task_id uuid not null references tasks,
  chip_code text not null,
  scanned_at timestamptz not null,
  lat double precision,
  lng double precision,
  matched boolean not null,
  unique (task_id, chip_code)
);
create index on bin_scans (company_id, scanned_at, id);

create table signatures (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  task_id uuid not null references tasks,
  signer_name text not null,
  svg_path text not null,
  signed_at timestamptz not null
);
create index on signatures (company_id, signed_at, id);
create index on signatures (task_id);

create table photos (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  parent_type text not null,
  parent_id uuid not null,
  taken_at timestamptz not null,
  lat double precision,
  lng double precision,
  media_type text,
  file bytea
);
-- JPEG does not compress further.
alter table photos alter file set storage external;
create index on photos (company_id, taken_at, id);
create index on photos (parent_id);

create table weighbridges (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  site_name text not null,
  lat double precision not null,
  lng double precision not null,
  active boolean not null default true,
  created_at timestamptz not null default clock_timestamp()
);
create index on weighbridges (company_id, created_at, id);

create table weigh_requests (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  task_id uuid not null references tasks,
  weighbridge_id uuid references weighbridges,
  vehicle_id uuid not null references vehicles,
  kind text not null,
  status text not null,
  weight_kg integer,
  bridge_weight_kg integer,
  ticket_no text,
  requested_at timestamptz not null,
  weighed_at timestamptz
);
create index on weigh_requests (company_id, requested_at, id);
create index on weigh_requests (task_id);

create table tickets (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  task_id uuid references tasks,
  category text not null,
  notes text not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  status text not null,
  created_at timestamptz not null
);
create index on tickets (company_id, created_at, id);

create table ticket_messages (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  ticket_id uuid not null references tickets,
  author text not null,
  body text not null,
  sent_at timestamptz not null
);
create index on ticket_messages (ticket_id, sent_at, id);

create table worker_tags (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  tag_id text not null,
  worker_name text not null,
  active boolean not null default true,
  created_at timestamptz not null default clock_timestamp(),
  unique (company_id, tag_id)
);

create table proximity_events (
  id uuid primary key,
  company_id uuid not null references companies,
  vehicle_session_id uuid not null references vehicle_sessions,
  tag_id text not null,
  rssi integer not null,
  band text not null,
  at timestamptz not null
);
create index on proximity_events (company_id, at, id);
create index on proximity_events (vehicle_session_id);
