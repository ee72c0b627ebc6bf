create table corrections (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  record_kind text not null,
  record_id uuid not null,
  at timestamptz not null,
  by text not null,
  reason text not null,
  before jsonb not null,
  after jsonb not null,
  created_at timestamptz not null default clock_timestamp()
);
create index on corrections (company_id, created_at, id);
create index on corrections (record_id);

-- `facts` holds what was given. Every other column is derived from facts, in domain/hours.
alter table vehicle_sessions
  add column facts jsonb,
  -- The session as it would be if no other driver had scanned the vehicle. Null: as it stands.
  add column claim jsonb,
  add column void boolean not null default false,
  -- Differs from operator_id once the office has given the shift to another driver.
  add column scanned_by uuid not null
    generated always as (coalesce((facts ->> 'operatorId')::uuid, operator_id)) stored;

alter table shifts
  -- Null in a shift that was split off, whose facts are those of the shift that it came from.
  add column facts jsonb,
  add column split_from uuid references shifts,
  add column void boolean not null default false,
  add column ended_by text,
  add column clock_in_received_at timestamptz,
  add column clock_out_received_at timestamptz;

create index on shifts (split_from) where split_from is not null;
create index on shifts (operator_id) where clock_out is null;
create index on shifts using gist (operator_id, tstzrange(clock_in, clock_out))
  where clock_out is not null;
drop index shifts_operator_id_tstzrange_idx;

-- The rest writes facts from which today's rules give the times that are stored.

with received as (
  select (data ->> 'sessionId')::uuid as session_id, min(received_at) as at
  from applied_changes where type = 'session.start' group by 1
), given as (
  select s.id, received.at as received_at, own_end.at as own_end_at, own_end.cause,
    -- An end that a later scan reopened stays as the end of the session that it fell in.
    least(s.driver_end_at, case when ends.driver < latest.start_at then ends.driver end) as left_at,
    least(s.office_end_at, case when ends.office < latest.start_at then ends.office end) as office_at
  from vehicle_sessions s
  join shifts shift on shift.id = s.shift_id
  join vehicle_sessions latest on latest.id = shift.vehicle_session_id
  left join received on received.session_id = s.id
  cross join lateral (
    select (select min(at) from unnest(shift.driver_ends) at where at >= s.start_at) as driver,
      (select min(at) from unnest(shift.office_ends) at where at >= s.start_at) as office
  ) ends
  left join lateral (
    select at, cause from (values
      (case when s.driver_end_at < s.start_at then s.start_at
        else least(s.driver_end_at, ends.driver) end, 'driver', 1),
      (least(s.office_end_at, ends.office), 'office', 2),
      ((select n.start_at from vehicle_sessions n
        where n.operator_id = s.operator_id and (n.start_at, n.id) > (s.start_at, s.id)
        order by n.start_at, n.id limit 1), 'next_scan', 3)
    ) candidate (at, cause, rank)
    where at is not null order by at, rank limit 1
  ) own_end on true
)
update vehicle_sessions s set
  facts = jsonb_strip_nulls(jsonb_build_object(
    'id', s.id, 'operatorId', operator_id, 'shiftId', shift_id, 'vehicleId', vehicle_id,
    'method', method, 'at', iso(start_at), 'receivedAt', iso(received_at),
    'leftAt', iso(left_at), 'officeEndAt', iso(office_at),
    'startOdometer', case when start_odometer is not null
      then jsonb_build_object('value', start_odometer, 'at', iso(start_at)) end,
    'endOdometer', case when end_odometer is not null
      then jsonb_build_object('value', end_odometer, 'at', iso(start_at)) end,
    -- A short session that has already counted must not turn into a mis-tap.
    'corrected', case when own_end_at <= start_at + interval '2 minutes'
      then jsonb '{"void": false}' end)),
  claim = case when ended_by = 'takeover' then jsonb_build_object(
    'id', s.id, 'operatorId', operator_id, 'vehicleId', vehicle_id, 'scannedAt', iso(start_at),
    'startAt', iso(start_at), 'endAt', iso(own_end_at), 'endedBy', cause) end
from given where given.id = s.id;

with received as (
  select shift.id as shift_id, min(received_at) as at
  from applied_changes change
  join shifts shift on shift.id::text = change.data ->> 'shiftId'
  where type = 'shift.end' and phone_at + clock_shift_ms * interval '1 ms' >= shift.clock_out
  group by 1
), given as (
  select shift.id,
    case when clock_out = any(driver_ends) then received.at
      when clock_out is not null then (
        select raised_at from flags
        where record_id = shift.id and record_kind = 'shifts' and name = 'ended_by_office')
    end as received_at,
    -- The time between an end and the scan that reopened the shift stays a break.
    breaks || to_jsonb(array(
      select jsonb_build_object('id', scan.id, 'start', iso(min(at)), 'end', iso(scan.start_at))
      from unnest(driver_ends || office_ends) at,
        lateral (select id, start_at from vehicle_sessions where shift_id = shift.id and start_at > at
          order by start_at, id limit 1) scan
      group by scan.id, scan.start_at)) as unpaid
  from shifts shift left join received on received.shift_id = shift.id
)
update shifts shift set
  facts = jsonb_strip_nulls(jsonb_build_object(
    'id', shift.id, 'firstScanAt', iso(clock_in), 'confirmedAt', iso(confirmed_at), 'breaks', unpaid,
    'ends', array(
      select jsonb_build_object('by', cause, 'receivedAt', iso(received_at)) ||
        case when cause = 'driver' and at = clock_out and uncorrected_end_at >= at
          then jsonb_build_object('at', iso(uncorrected_end_at), 'trueEnd', iso(at))
          else jsonb_build_object('at', iso(at)) end
      from (
        select unnest(driver_ends), 'driver' union all select unnest(office_ends), 'office'
      ) ends (at, cause)
      where at >= clock_out))),
  breaks = to_jsonb(array(
    select jsonb_build_object('id', id, 'start', iso(start), 'end', iso(least("end", clock_out)))
    from jsonb_to_recordset(unpaid) rest (id uuid, start timestamptz, "end" timestamptz)
    where start <= coalesce(clock_out, start) order by start)),
  ended_by = case when clock_out = any(driver_ends) then 'driver'
    when clock_out is not null then 'office' end,
  clock_in_received_at = (
    select (facts ->> 'receivedAt')::timestamptz from vehicle_sessions
    where shift_id = shift.id order by start_at, id limit 1),
  clock_out_received_at = received_at
from given where given.id = shift.id;

set constraints all immediate;
set constraints one_driver_per_vehicle, one_vehicle_per_driver deferred;
alter table vehicle_sessions drop column driver_end_at, drop column office_end_at;
alter table shifts drop column driver_ends, drop column office_ends;

-- Phones now hold two weeks of shifts, and need their facts.
insert into feed (kind, record_id, company_id, operator_id, root_id, retire_at)
select kind, record.id, company_id, operator_id, shift.id, record.retire_at
from shifts shift, lateral (
  select 'shifts', shift.id, clock_out + interval '15 days'
  union all select 'sessions', id, null from vehicle_sessions where shift_id = shift.id
) record (kind, id, retire_at)
where clock_out is null or clock_out > now() - interval '15 days'
on conflict (record_id, kind) do update
set position = excluded.position, retire_at = excluded.retire_at;
