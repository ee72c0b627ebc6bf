-- Release 1.0.0 did not record which vehicle a task had left, and that vehicle's phone may still
-- hold work on it. Any edit by the office may have been such a move.
alter table tasks add column maybe_moved_at timestamptz;

update tasks task set maybe_moved_at = updated_at
where finished_at is null and updated_at > created_at and not exists (
  select from applied_changes
  where received_at = task.updated_at and data ->> 'taskId' = task.id::text);
