-- Work that a phone sent and the server did not apply, kept for the office.
create table refused_work (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  operator_id uuid not null references operators,
  -- The change's own id or, where it has none, one made from its text.
  change_id uuid not null,
  -- JSON as text, since it may have been refused for holding what jsonb cannot.
  change text not null,
  error json not null,
  received_at timestamptz not null,
  -- When the phone gave up on it. Until then it may yet be applied.
  left_at timestamptz,
  file bytea,
  -- Whose it is by the phone's account, when it was handed in for a colleague.
  made_by jsonb,
  unique (operator_id, change_id)
);
create index on refused_work (company_id, received_at, id);
