export const artistsSchema = `
create table artists (
  id uuid primary key,
  name text not null check (name <> ''),
  "group" text,
  aliases text[] not null default '{}',
  debut_date date not null,
  identity_key text not null,
  name_keys text[] not null default '{}',
  name_fragments text[] not null default '{}',
  profile_photo_id uuid,
  image_url text,
  current_gauge_id uuid not null,
  status text not null default 'active' check (status in ('active', 'hidden')),
  hidden_reason text check ((hidden_reason is not null) = (status = 'hidden')),
  created_at timestamptz not null,
  constraint artists_identity_unique unique (identity_key, debut_date)
);
create index on artists (identity_key, id);
create index on artists (identity_key, id) where status = 'hidden';
create index on artists using gin (name_keys) with (fastupdate = off);
create index on artists using gin (name_fragments) with (fastupdate = off);

alter table users add foreign key (artist_id) references artists;

create table artist_requests (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users,
  name text not null,
  "group" text,
  debut_date date not null,
  identity_key text not null,
  note text,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reason text check ((reason is not null) = (status = 'rejected')),
  artist_id uuid references artists check ((artist_id is not null) = (status = 'approved')),
  created_at timestamptz not null
);
create index on artist_requests (user_id, sequence);
create index on artist_requests (sequence) where status = 'pending';
create unique index on artist_requests (identity_key, user_id, debut_date) where status = 'pending';
`;
