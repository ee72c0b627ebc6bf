-- A task and its proof now go to the phones of one vehicle, and no longer to the whole company.
alter table feed
  add column vehicle_id uuid,
  -- For a task: the earliest day for which it has been on this vehicle.
  add column earliest_date date;

update feed
set vehicle_id = task.assigned_vehicle_id,
  earliest_date = case kind when 'tasks' then coalesce(task.scheduled_date, '-infinity') end
from tasks task
where task.id = root_id and operator_id is null;

delete from feed using tasks task
where task.id = root_id and operator_id is null and vehicle_id is null;

-- A record has a row for each audience that has it, or has yet to hear that it left.
alter table feed
  add column audience_id uuid not null
    generated always as (coalesce(operator_id, vehicle_id, company_id)) stored,
  drop constraint feed_pkey,
  add primary key (record_id, kind, audience_id);
create index on feed (audience_id, position);

-- A cursor that has counted more pulls than this shows that the database went back in time.
alter table sign_ins add column pulls bigint not null default 0;
