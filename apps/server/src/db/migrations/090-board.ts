export const boardSchema = `
create table boards (
  artist_id uuid primary key references artists,
  open_month_key text not null
);
create index on boards (open_month_key);

create sequence photo_hidden_sequence;
create table photos (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  artist_id uuid not null references artists,
  user_id uuid not null references users,
  url text not null unique,
  width integer not null,
  height integer not null,
  caption text not null,
  picks integer not null default 0 check (picks >= 0),
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  hidden_cause text check (hidden_cause in ('reports', 'operator', 'rightsRequest')),
  hidden_sequence bigint,
  reward_status text not null check (reward_status in ('none', 'paid', 'reversed')),
  month_key text not null,
  created_at timestamptz not null,
  constraint photos_hidden_state check (
    num_nulls(hidden_cause, hidden_sequence) = case status when 'hidden' then 0 else 2 end
  ),
  constraint photos_reversal_state check (reward_status <> 'reversed' or status = 'hidden')
);
create index on photos (artist_id, sequence) where status = 'visible';
create index on photos (artist_id, picks, sequence) where status = 'visible';
create index on photos (hidden_sequence) where status = 'hidden';
create index on photos (user_id);

alter table artists add foreign key (profile_photo_id) references photos deferrable initially deferred;
create index on artists (profile_photo_id) where profile_photo_id is not null;

create table daily_photo_posts (
  user_id uuid not null references users,
  day_key date not null,
  post_count integer not null check (post_count > 0),
  primary key (user_id, day_key)
);

create table picks (
  photo_id uuid not null references photos on delete cascade,
  user_id uuid not null references users,
  month_key text not null,
  created_at timestamptz not null,
  primary key (photo_id, user_id)
);
create index on picks (user_id);

create table pick_changes (
  sequence bigint generated always as identity,
  artist_id uuid not null,
  photo_id uuid not null,
  delta integer not null check (delta in (1, -1)),
  created_at timestamptz not null,
  primary key (artist_id, sequence)
);
create index on pick_changes (created_at);

create table monthly_pick_counts (
  photo_id uuid not null references photos on delete cascade,
  month_key text not null,
  artist_id uuid not null,
  pick_count integer not null check (pick_count >= 0),
  primary key (photo_id, month_key)
);
create index on monthly_pick_counts (artist_id, month_key);

create table monthly_winners (
  artist_id uuid not null references artists,
  month_key text not null,
  photo_id uuid not null references photos on delete cascade,
  pick_count integer not null,
  primary key (artist_id, month_key)
);
create index on monthly_winners (photo_id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  photo_id uuid not null references photos on delete cascade,
  user_id uuid not null references users,
  reason text not null check (reason in ('copyright', 'portrait', 'abuse', 'other')),
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null,
  unique (photo_id, user_id)
);
create index on reports (sequence) where status = 'open';

create table user_blocks (
  sequence bigint generated always as identity,
  user_id uuid not null references users,
  blocked_user_id uuid not null references users check (blocked_user_id <> user_id),
  primary key (user_id, blocked_user_id)
);
create index on user_blocks (user_id, sequence);
create index on user_blocks (blocked_user_id);

create index on users (nickname_key collate "C");
create index on users (nickname_key collate "C") where suspension_reason is not null;
`;
