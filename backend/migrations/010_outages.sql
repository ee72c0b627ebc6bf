-- Every report is kept, where only a session's latest was.
alter table tracking_reports
  drop constraint tracking_reports_pkey,
  add column id bigint generated always as identity primary key,
  -- The phone had had no reading since then.
  add column silent_since timestamptz,
  add column silence_cause text;
create index on tracking_reports (session_id, at, id);

-- A problem lasts until the phone's next report. A silence counts only if no fix gainsays it, since
-- a clock that was put forward looks like one to the phone. Its report trails the fix that ends it.
create view reported_outages as
  select session_id, at as start_at, problem as cause,
    (select min(later.at) from tracking_reports later
     where later.session_id = r.session_id and (later.at, later.id) > (r.at, r.id)) as end_at
  from tracking_reports r
  where problem is not null
  union all
  select session_id, silent_since, silence_cause, at
  from tracking_reports r
  where silent_since is not null and not exists (
    select from position_fixes f
    where f.session_id = r.session_id
      and f.at > r.silent_since and f.at < r.at - interval '30 seconds');

-- What the office's sockets were last told of each vehicle that has a driver.
create table announced_tracking (
  vehicle_id uuid primary key references vehicles,
  company_id uuid not null references companies,
  tracking text not null,
  cause text
);
