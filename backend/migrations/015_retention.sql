-- A change's id is kept for good, so that it is never applied twice. Its payload need not be.
alter table applied_changes alter column data drop not null;

-- Each holds only what retention has yet to clear, so the hourly run reads no history.
create index on applied_changes (operator_id, least(phone_at, received_at)) where data is not null;
create index on photos (company_id, taken_at) where lat is not null;
create index on photos (company_id, taken_at) where file_deleted_at is null;
create index on bin_scans (company_id, scanned_at) where lat is not null;
create index on tickets (company_id, least(position_at, created_at)) where lat is not null;
