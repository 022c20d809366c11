export const supportSchema = `
create table inquiries (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users,
  body text not null check (body <> ''),
  image_urls text[] not null check (cardinality(image_urls) <= 3),
  status text not null default 'open' check (status in ('open', 'answered')),
  reply text check ((reply is not null) = (status = 'answered')),
  answered_at timestamptz check ((answered_at is not null) = (status = 'answered')),
  created_at timestamptz not null
);
create index on inquiries (user_id, sequence);
create index on inquiries (status, sequence);

create table notices (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity unique,
  title text not null check (title <> ''),
  body text not null check (body <> ''),
  revision integer not null default 1 check (revision >= 1),
  published_at timestamptz not null,
  edited_at timestamptz check ((edited_at is not null) = (revision > 1))
);
`;
