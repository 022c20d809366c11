export const missionsSchema = `
create table mission_logs (
  user_id uuid not null references users,
  day_key date not null,
  attended boolean not null default false,
  streak integer not null default 0 check (streak between 0 and 7 and (streak > 0) = attended),
  primary key (user_id, day_key)
);
`;
