export const ledgersSchema = `
create table point_transactions (
  id bigint generated always as identity,
  user_id uuid not null references users,
  delta bigint not null,
  balance_after bigint not null,
  kind text not null
    check (kind in ('attendance', 'streakBonus', 'fortune', 'compat', 'roulette', 'photo', 'defend', 'fill')),
  ref_id uuid,
  day_key date not null,
  created_at timestamptz not null,
  primary key (user_id, id),
  constraint point_transactions_sign check (
    case kind when 'fill' then delta < 0 and balance_after >= 0 when 'photo' then delta <> 0 else delta > 0 end
  )
);
create unique index point_transactions_once_per_day on point_transactions (user_id, day_key, kind)
  where kind in ('attendance', 'streakBonus', 'fortune', 'defend');

create table gauges (
  id uuid primary key,
  artist_id uuid not null references artists,
  round integer not null check (round >= 1),
  target integer not null check (target between 1000 and 1000000000),
  filled integer not null default 0,
  supporter_count integer not null default 0,
  status text not null default 'open',
  opened_at timestamptz not null,
  completed_at timestamptz,
  unique (artist_id, round),
  unique (id, artist_id),
  constraint gauges_state check (
    (status = 'open' and filled >= 0 and filled < target and completed_at is null)
    or (status = 'completed' and filled = target and completed_at is not null)
  )
) with (fillfactor = 50);
create unique index gauges_one_open_per_artist on gauges (artist_id) where status = 'open';

alter table artists add foreign key (current_gauge_id, id) references gauges (id, artist_id)
  deferrable initially deferred;

create table gauge_targets (
  artist_id uuid references artists,
  target integer not null check (target between 1000 and 1000000000),
  reason text not null,
  unique nulls not distinct (artist_id)
);

create table gauge_entries (
  id bigint generated always as identity,
  gauge_id uuid not null references gauges,
  user_id uuid references users,
  amount integer not null check (amount > 0),
  kind text not null check (kind in ('fan', 'rankBonus', 'newFanBonus')),
  day_key date not null,
  created_at timestamptz not null,
  primary key (gauge_id, id),
  check ((user_id is not null) = (kind = 'fan'))
);

create table gauge_supporters (
  gauge_id uuid not null,
  user_id uuid not null,
  amount integer not null check (amount > 0),
  primary key (user_id, gauge_id)
);
create index on gauge_supporters (gauge_id, amount desc, user_id);

create table gauge_days (
  gauge_id uuid not null references gauges,
  day_key date not null,
  kind text not null,
  amount integer not null check (amount > 0),
  primary key (gauge_id, day_key, kind)
);

create table fills (
  user_id uuid not null,
  idempotency_key uuid not null,
  artist_id uuid,
  receipt json,
  created_at timestamptz not null,
  primary key (user_id, idempotency_key),
  check ((artist_id is null) = (receipt is null))
);
`;
