export const operatorLogSchema = `
create table operator_actions (
  sequence bigint generated always as identity primary key,
  operator_id uuid not null references users,
  action text not null,
  subject_id uuid,
  artist_id uuid references artists,
  public_summary jsonb,
  public_reason jsonb check ((public_reason is null) = (public_summary is null)),
  created_at timestamptz not null
);
create index on operator_actions (sequence) where public_summary is not null;

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'Table % is append-only; % is not allowed', tg_table_name, tg_op;
end;
$$;
create trigger operator_actions_append_only before update or delete or truncate on operator_actions
  for each statement execute function reject_modification();
`;
