alter table vehicles
  alter column nfc_tag_uid drop not null,
  add column retired_at timestamptz,
  -- The registration without case or separators. Null in older rows, some of which share one.
  add column registration_key text;
create unique index on vehicles (company_id, registration_key) where retired_at is null;

create table unknown_tags (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  nfc_tag_uid text not null,
  -- What a desk reader may have shown for it.
  misreadings text[] not null,
  -- The latest sighting.
  at timestamptz not null,
  operator_id uuid not null references operators,
  unique (company_id, nfc_tag_uid)
);
create index on unknown_tags (company_id, at, id);
