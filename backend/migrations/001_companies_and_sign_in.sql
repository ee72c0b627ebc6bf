create function iso(instant timestamptz) returns text
  language sql stable strict
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  office_key_hash bytea not null unique,
  position_retention_days integer check (position_retention_days > 0)
);

create table operators (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  email text not null unique,
  password_hash text not null,
  active boolean not null default true,
  created_at timestamptz not null default clock_timestamp()
);
create index on operators (company_id, created_at, id);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  token_hash bytea not null unique,
  device text,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  revoked_at timestamptz,
  -- Set by deactivation or a password reset: only earlier work may still be uploaded.
  cut_off_at timestamptz,
  -- The amount last used to correct this phone's clock, reused so that durations hold.
  clock_shift_ms bigint not null default 0
);
create index on sign_ins (operator_id, created_at, id);

create table sign_in_attempts (
  email_hash bytea primary key,
  attempts integer not null,
  window_ends_at timestamptz not null
);

-- Where @socket.io/postgres-adapter passes large events between server processes.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
