export const missionsSchema = `
create table mission_logs (
  user_id uuid not null references users,
  day_key date not null,
  attended boolean not null default false,
  streak integer not null default 0 check (streak between 0 and 7 and (streak > 0) = attended),
  fortune jsonb,
  compat integer check (compat between 50 and 100),
  compat_artist_ids uuid[] not null default '{}' check ((compat is null) = (compat_artist_ids = '{}')),
  spin_prizes integer[] not null default '{}',
  spins_used integer not null generated always as (cardinality(spin_prizes)) stored,
  extra_spins integer not null default 0 check (extra_spins between 0 and 2),
  defend_artist_id uuid references artists,
  defend_done boolean not null generated always as (defend_artist_id is not null) stored,
  primary key (user_id, day_key),
  constraint mission_logs_spin_limit check (spins_used <= 1 + extra_spins)
);

create table ad_receipts (
  receipt_hash text collate "C" primary key,
  redeemed_at timestamptz not null
);

create unique index point_transactions_compat_once_per_artist on point_transactions (user_id, day_key, ref_id)
  where kind = 'compat';
create index point_transactions_by_photo on point_transactions (ref_id, id) where kind = 'photo';
`;
