export const mediaSchema = `
create table media (
  id uuid primary key,
  owner_id uuid not null references users,
  purpose text not null check (purpose in ('photo', 'profile', 'inquiry', 'campaign')),
  status text not null default 'uploaded' check (status in ('uploaded', 'attached', 'blocked', 'deleted')),
  width integer not null check (width > 0),
  height integer not null check (height > 0),
  created_at timestamptz not null
);
create index on media (owner_id);
create index on media (status, created_at) where status in ('uploaded', 'deleted');
`;
