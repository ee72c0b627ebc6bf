-- Each company has its own retention, and most have none, so no month could ever be dropped whole.
create table unpartitioned_fixes (like position_fixes);
insert into unpartitioned_fixes select * from position_fixes;
drop function add_position_month;
drop table position_fixes;
alter table unpartitioned_fixes rename to position_fixes;
-- A fix is known by its time as sent, and is read and deleted by its corrected time.
alter table position_fixes add primary key (session_id, phone_at);
create index on position_fixes (session_id, at);

create index on vehicle_sessions using gist (company_id, tstzrange(start_at, end_at));

alter table session_positions
  add column uploads integer not null default 1,
  -- The earliest fix stored since the track was measured, and when the first such fix came.
  add column changed_from timestamptz default '-infinity',
  add column changed_at timestamptz default '-infinity';
-- So that the newest tracks are measured first.
update session_positions set changed_at = least(oldest_at, now());
create index on session_positions (changed_at) where changed_at is not null;

-- Apart from session_positions, so that no upload waits for a measurement or a correction.
create table track_summaries (
  session_id uuid primary key references vehicle_sessions,
  -- When the phone said that it could not use its location.
  lost_at timestamptz[] not null default '{}',
  -- That, or a move of the session's start or end, has changed the track from this time on.
  corrected_from timestamptz,
  -- When an end that it already had was last brought forward.
  shortened_at timestamptz,
  -- It has fixes after its end.
  overruns boolean not null default false,
  -- The newest plausible fix within the session.
  last_fix json,
  -- The totals before this time have outlived their fixes, and are never measured again.
  final_until timestamptz
);
create index on track_summaries (session_id) where corrected_from is not null;
create index on track_summaries (session_id) where overruns;

create function note_moved_session() returns trigger
  language plpgsql
as $$
begin
  insert into track_summaries as t (session_id, corrected_from, shortened_at)
  values (
    new.id,
    case when new.start_at = old.start_at then least(new.end_at, old.end_at) else '-infinity' end,
    case when new.end_at < old.end_at then now() end)
  on conflict (session_id) do update set
    corrected_from = least(t.corrected_from, excluded.corrected_from),
    shortened_at = coalesce(excluded.shortened_at, t.shortened_at);
  return null;
end $$;

create trigger moved after update on vehicle_sessions for each row
  when ((old.start_at, old.end_at) is distinct from (new.start_at, new.end_at))
  execute function note_moved_session();

-- One row for each gap, and for each quarter of an hour between them: every time zone's midnight
-- falls on a quarter. They hold no coordinates, and are kept when the fixes go.
create table track_totals (
  session_id uuid not null references track_summaries,
  -- The hour of the fixes that it was measured from.
  hour timestamptz not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  distance_m double precision not null,
  moving_ms integer not null,
  stopped_ms integer not null,
  is_gap boolean not null,
  primary key (session_id, hour, start_at)
);

-- The line of each of those stretches, for finding visits. These go with the fixes.
create table track_lines (
  session_id uuid not null references track_summaries,
  hour timestamptz not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- x is longitude, and y latitude.
  bounds box not null,
  points json not null,
  primary key (session_id, hour, start_at)
);

-- How much of a stretch had passed at a moment, from 0 to 1.
create function share_passed(start_at timestamptz, end_at timestamptz, moment timestamptz)
  returns double precision
  language sql immutable
  return case
    when moment >= end_at then 1
    when moment <= start_at then 0
    else date_part('epoch', moment - start_at) / date_part('epoch', end_at - start_at)
  end;

analyze position_fixes, session_positions;
