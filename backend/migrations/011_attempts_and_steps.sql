alter table tasks
  add column external_id text,
  add column pinned_by_driver boolean not null default false,
  add column attempt integer not null default 1,
  add column earlier_attempts jsonb[] not null default '{}',
  -- For search: the order reference's letters and digits, and the task's row of addresses.
  add column order_key text,
  add column site_hash bytea;

-- Close to the server's search key, which also takes accents off.
create function pg_temp.search_key(text) returns text language sql
  as $$ select regexp_replace(lower($1), '[[:space:][:punct:]]', '', 'g') $$;

-- Addresses kept only the first spelling of each site, so the other spellings are matched by key.
create temporary table sites on commit drop as
select spelling.*, key, coalesce(known.search_hash, sha256(convert_to(key, 'UTF8'))) as hash
from (
    select company_id, customer_name, address, max(updated_at) as used_at from tasks group by 1, 2, 3
  ) spelling
  left join addresses known using (company_id, customer_name, address),
  concat(pg_temp.search_key(customer_name), ' ', pg_temp.search_key(address)) key;

insert into addresses (company_id, search_hash, search_key, customer_name, address, used_at)
select company_id, hash, key, customer_name, address, used_at from sites on conflict do nothing;

-- What no task has any longer was corrected.
delete from addresses known where not exists (
  select from sites where company_id = known.company_id and hash = known.search_hash);

-- 0,0 is what a program sends when it has no position.
update addresses set lat = null, lng = null where lat = 0 and lng = 0;
update tasks set lat = null, lng = null where lat = 0 and lng = 0;

update tasks task set
  site_hash = sites.hash,
  order_key = nullif(pg_temp.search_key(order_ref), ''),
  pinned_by_driver = source = 'driver' and lat is not null
from sites
where (sites.company_id, sites.customer_name, sites.address)
  = (task.company_id, task.customer_name, task.address);

drop function pg_temp.search_key;

create unique index on tasks (company_id, external_id) where external_id is not null;
create index on tasks (company_id, order_key) where order_key is not null;
create index on tasks (company_id, site_hash);
-- An import adds addresses by the thousand. Every search reads the pending list, so it is kept short.
alter index addresses_search_key_idx set (fastupdate = on, gin_pending_list_limit = 128);

-- Proof of attendance: each Start, Arrive, Complete and Fail, whether or not it changed the task.
create table task_steps (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  task_id uuid not null references tasks,
  attempt integer not null,
  type text not null,
  at timestamptz not null,
  fail_reason text,
  lat double precision,
  lng double precision,
  -- From the pin that the task had when the step arrived.
  distance_m integer
);

insert into task_steps (company_id, operator_id, task_id, attempt, type, at, fail_reason)
select task.company_id, change.operator_id, task.id, 1, split_part(change.type, '.', 2),
  phone_at + clock_shift_ms * interval '1 millisecond', data ->> 'reason'
from applied_changes change join tasks task on task.id::text = data ->> 'taskId'
where change.type in ('task.start', 'task.arrive', 'task.complete', 'task.fail')
order by phone_at, array_position('{task.start,task.arrive}', change.type);

create index on task_steps (task_id);
create index on task_steps (company_id, at) where lat is not null;

alter table bin_scans
  add column attempt integer not null default 1,
  add column removed_at timestamptz,
  drop constraint bin_scans_task_id_chip_code_key;
create index on bin_scans (task_id);
create unique index on bin_scans (task_id, attempt, chip_code) where removed_at is null;

alter table signatures add column attempt integer not null default 1;

alter table photos
  add column attempt integer not null default 1,
  add column removed_at timestamptz,
  -- Once set, the file stays null: one that arrives later is dropped.
  add column file_deleted_at timestamptz;

-- Finds the vehicles that a driver held lately, whose tasks they may change.
create index on vehicle_sessions (operator_id, coalesce(end_at, 'infinity'));
create index on vehicle_sessions (scanned_by, coalesce(end_at, 'infinity'));
