create extension if not exists btree_gist;

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  registration text not null,
  nfc_tag_uid text not null,
  type text not null,
  off_road boolean not null default false,
  odometer_unit text not null default 'km',
  created_at timestamptz not null default clock_timestamp(),
  unique (company_id, nfc_tag_uid)
);
create index on vehicles (company_id, created_at, id);

create table shifts (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  -- As given. Two phones can each end one shift.
  driver_ends timestamptz[] not null default '{}',
  office_ends timestamptz[] not null default '{}',
  -- When End Shift was pressed, if the driver gave an earlier true end.
  uncorrected_end_at timestamptz,
  confirmed_at timestamptz,
  breaks jsonb not null default '[]',
  -- Derived from the above and from the shift's sessions.
  vehicle_session_id uuid not null,
  clock_in timestamptz not null,
  clock_out timestamptz check (clock_out >= clock_in)
);
create index on shifts (company_id, clock_in, id);
create index on shifts (operator_id, clock_in, id);
create index on shifts (company_id, clock_in, id) where clock_out is null;
create index on shifts (operator_id, coalesce(clock_out, 'infinity'));
create index on shifts using gist (operator_id, tstzrange(clock_in, clock_out));

create table vehicle_sessions (
  id uuid primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  vehicle_id uuid not null references vehicles,
  shift_id uuid not null references shifts,
  method text not null,
  start_odometer integer,
  end_odometer integer,
  -- As given.
  start_at timestamptz not null,
  driver_end_at timestamptz,
  office_end_at timestamptz,
  -- Derived from the above, from the shift's end and from later scans.
  end_at timestamptz check (end_at >= start_at),
  ended_by text,
  taken_over_by uuid references vehicle_sessions,
  constraint one_driver_per_vehicle
    exclude using gist (vehicle_id with =, tstzrange(start_at, end_at) with &&)
    deferrable initially deferred,
  constraint one_vehicle_per_driver
    exclude using gist (operator_id with =, tstzrange(start_at, end_at) with &&)
    deferrable initially deferred
);
create index on vehicle_sessions (company_id, start_at, id);
create index on vehicle_sessions (vehicle_id, start_at, id);
create index on vehicle_sessions (operator_id, start_at, id);
create index on vehicle_sessions (shift_id);
create index on vehicle_sessions (company_id, start_at, id) where end_at is null;
create index on vehicle_sessions (vehicle_id) where end_at is null;
create index on vehicle_sessions (operator_id) where end_at is null;
create index on vehicle_sessions (taken_over_by) where taken_over_by is not null;
create index on vehicle_sessions (vehicle_id, start_at, id)
  where coalesce(end_odometer, start_odometer) is not null;
