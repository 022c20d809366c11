export const accountsSchema = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text,
  email_hash text constraint users_email_unique unique,
  nickname text,
  nickname_key text constraint users_nickname_unique unique,
  birth_date date,
  artist_id uuid,
  artist_changed_at timestamptz,
  points bigint not null default 0,
  role text not null default 'fan' check (role in ('fan', 'operator')),
  invite_code text unique,
  invited_by uuid references users check (invited_by <> id),
  is_new_fan_counted boolean not null default false,
  previous_deletion_day date,
  photo_url text,
  phone_number text check (phone_number ~ '^[+][0-9]+$'),
  language text not null check (language in ('en', 'ko')),
  terms_version integer not null,
  terms_accepted_at timestamptz not null,
  suspension_reason text,
  push_token text unique,
  push_session_hash text check ((push_session_hash is null) = (push_token is null)),
  is_push_enabled boolean not null default true,
  is_anonymous boolean not null default false,
  created_at timestamptz not null,
  deleted boolean not null default false,
  constraint users_personal_data check (
    num_nulls(email, email_hash, nickname, nickname_key, birth_date, invite_code) = case when deleted then 6 else 0 end
    and (not deleted or num_nonnulls(photo_url, phone_number, push_token) = 0)
  )
) with (fillfactor = 80);
create index on users (artist_id, id);

create table invite_counts (
  user_id uuid primary key references users,
  invite_count integer not null check (invite_count > 0)
);

create table deleted_identities (
  email_hash text primary key,
  deleted_at timestamptz not null,
  was_suspended boolean not null
);

create table sessions (
  token_hash text collate "C" primary key,
  user_id uuid references users,
  invite_code text,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table verification_codes (
  link_token_hash text primary key,
  purpose text not null,
  recipient_hash text not null,
  code_hash text not null,
  payload jsonb not null,
  failed_attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index on verification_codes (recipient_hash);

create table quota_events (
  quota_name text not null,
  subject text not null,
  expires_at timestamptz not null,
  id uuid primary key default gen_random_uuid()
);
create index on quota_events (subject, quota_name, expires_at);
`;
