export const rankingSchema = `
create table daily_fandoms (
  artist_id uuid not null references artists,
  day_key date not null,
  points bigint not null default 0 check (points >= 0),
  fan_count integer not null default 0 check (fan_count between 0 and points),
  new_fans integer not null default 0 check (new_fans >= 0),
  rank integer check (rank is null or (rank >= 1 and points > 0)),
  previous_rank integer check (previous_rank is null or (previous_rank >= 1 and rank is not null)),
  new_fan_bonus_given boolean not null default false,
  rank_bonus_given boolean not null default false check (not rank_bonus_given or (rank < previous_rank) is true),
  last_transaction_id xid8 not null,
  primary key (artist_id, day_key)
) with (fillfactor = 70);
create index on daily_fandoms (day_key, rank, artist_id);

create function set_last_transaction_id() returns trigger language plpgsql as $$
begin
  new.last_transaction_id = pg_current_xact_id();
  return new;
end;
$$;
create trigger daily_fandoms_track_changes before insert or update on daily_fandoms
  for each row execute function set_last_transaction_id();

create function mark_unclosed_days_changed() returns trigger language plpgsql as $$
begin
  update daily_fandoms set last_transaction_id = pg_current_xact_id()
  where artist_id = new.id and day_key > (select coalesce(max(day_key), '-infinity') from closed_days);
  return null;
end;
$$;
create trigger artists_track_ranking_changes after update of name, image_url, status on artists
  for each row execute function mark_unclosed_days_changed();

create table daily_fan_fills (
  user_id uuid not null,
  day_key date not null,
  artist_id uuid not null,
  amount bigint not null check (amount > 0),
  primary key (day_key, user_id, artist_id)
) with (fillfactor = 80);

create table closed_days (
  day_key date primary key,
  closed_at timestamptz not null,
  minimum_fan_count integer not null default 0,
  minimum_points integer not null default 0,
  fandom_count integer not null default 0,
  fan_points bigint not null default 0,
  bonus_count integer not null default 0 check (bonus_count between 0 and fandom_count),
  ad_equivalent double precision not null default 0,
  completed_round_count integer not null default 0
);
create index on artists (created_at);

create table rank_bonus_totals (
  artist_id uuid references artists,
  bonus_count integer not null check (bonus_count > 0),
  ad_equivalent double precision not null,
  completed_round_count integer not null,
  unique nulls not distinct (artist_id)
);

create table rank_bonus_minimums (
  effective_day date primary key,
  fan_count integer not null check (fan_count >= 0),
  points integer not null check (points >= 0)
);
`;
