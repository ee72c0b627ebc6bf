-- No foreign key: the session is checked once an upload, where a key would check it once a fix.
create table position_fixes (
  session_id uuid not null,
  -- As sent. A retry repeats this time exactly, whatever correction it is then given.
  phone_at timestamptz not null,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  speed_kmh double precision,
  heading double precision,
  accuracy_m double precision,
  mocked boolean not null,
  -- It was dated in the server's future when it arrived.
  future boolean not null,
  primary key (session_id, phone_at)
) partition by range (phone_at);

-- Takes every date that has no month, so that a wrong clock can neither fail nor create tables.
create table position_fixes_other partition of position_fixes default;

create function add_position_month(month date) returns void
  language plpgsql
  set timezone = 'UTC'
  -- Uploads queue behind this lock, so it must not wait out a backup.
  set lock_timeout = '2s'
as $$
declare
  name text := 'position_fixes_' || to_char(month, 'YYYY_MM');
  starts timestamptz := date_trunc('month', month);
  ends timestamptz := starts + interval '1 month';
begin
  if to_regclass(name) is not null then return; end if;
  lock table only position_fixes;
  -- Another server may have made it while this one waited.
  if to_regclass(name) is not null then return; end if;

  execute format('create table %I (like position_fixes)', name);
  execute format(
    'with early as (
       delete from position_fixes_other where phone_at >= $1 and phone_at < $2 returning *)
     insert into %I select * from early', name) using starts, ends;
  execute format(
    'alter table position_fixes attach partition %I for values from (%L) to (%L)',
    name, starts, ends);
end $$;

-- One row for each session that has fixes, so the fleet list and retention never search them.
create table session_positions (
  session_id uuid primary key references vehicle_sessions,
  company_id uuid not null references companies,
  oldest_at timestamptz not null,
  -- Leaves out fixes dated in the future.
  newest_at timestamptz,
  trail json not null,
  doubted boolean not null
) with (fillfactor = 70);
create index on session_positions (company_id, oldest_at);

-- The latest that each phone said about its own tracking.
create table tracking_reports (
  session_id uuid primary key references vehicle_sessions,
  at timestamptz not null,
  problem text,
  battery_percent integer,
  battery_restricted boolean not null
);
