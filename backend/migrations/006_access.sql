create table office_keys (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  role text not null,
  key_hash bytea not null unique,
  created_at timestamptz not null default clock_timestamp(),
  revoked_at timestamptz
);
create index on office_keys (company_id, created_at, id);

insert into office_keys (company_id, name, role, key_hash)
select id, 'Office', 'full', office_key_hash from companies;

alter table companies
  drop column office_key_hash,
  add column odometer_unit text not null default 'km',
  add column photo_retention_days integer check (photo_retention_days > 0);

alter table operators add column planned_vehicle_id uuid references vehicles;

alter table sign_ins
  add column app_version text,
  -- Marks a phone that the operator has used. Cleared when the office revokes it.
  add column device_hash bytea;

alter table sign_in_attempts
  -- Empty for the tries that all unknown phones share.
  add column device_hash bytea not null default '',
  drop constraint sign_in_attempts_pkey,
  add primary key (email_hash, device_hash);
