export const notificationsSchema = `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  audience jsonb not null,
  title jsonb not null,
  body jsonb not null,
  link text not null check (link like '/%'),
  created_at timestamptz not null
);
create index on notifications ((audience ->> 'userId'));

create table inbox_items (
  sequence bigint generated always as identity,
  notification_id uuid not null references notifications on delete cascade,
  user_id uuid not null references users,
  is_pushed boolean not null default false,
  is_read boolean not null default false,
  primary key (notification_id, user_id)
);
create index on inbox_items (user_id, sequence);
create index on inbox_items (user_id) where not is_read;

create index gauge_supporters_by_user_id on gauge_supporters (gauge_id, user_id);
`;
