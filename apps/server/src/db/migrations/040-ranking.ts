export const rankingSchema = `
create table daily_fandoms (
  artist_id uuid not null references artists,
  day_key date not null,
  points bigint not null default 0 check (points >= 0),
  fan_count integer not null default 0 check (fan_count between 0 and points),
  new_fans integer not null default 0 check (new_fans >= 0),
  rank integer check (rank is null or (rank >= 1 and points > 0)),
  new_fan_bonus_given boolean not null default false,
  rank_bonus_given boolean not null default false check (not rank_bonus_given or rank is not null),
  primary key (artist_id, day_key)
) with (fillfactor = 70);
create index on daily_fandoms (day_key);

create table daily_fan_fills (
  user_id uuid not null,
  day_key date not null,
  artist_id uuid not null,
  amount bigint not null check (amount > 0),
  primary key (day_key, user_id, artist_id)
) with (fillfactor = 80);

create table closed_days (
  day_key date primary key,
  closed_at timestamptz not null
);
`;
