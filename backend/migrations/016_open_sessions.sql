-- Statistics taken at night say that nothing is open, and then one index of open rows looks as good
-- as another: finding one driver's would read everyone's. Whole indexes leave no such choice.
drop index vehicle_sessions_company_id_start_at_id_idx1, vehicle_sessions_vehicle_id_idx,
  vehicle_sessions_operator_id_idx, shifts_company_id_clock_in_id_idx1, shifts_operator_id_idx;

create index on vehicle_sessions (company_id, end_at);
create index on vehicle_sessions (vehicle_id, end_at);
create index on vehicle_sessions (operator_id, end_at);
create index on shifts (company_id, clock_out);
create index on shifts (operator_id, clock_out);
