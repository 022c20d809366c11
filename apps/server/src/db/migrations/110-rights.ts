export const rightsSchema = `
create table rights_requests (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  reference text not null unique,
  submission_hash text not null unique,
  requester_name text not null,
  requester_role text not null check (requester_role in ('artist', 'agency', 'photographer', 'other')),
  email text,
  language text not null check (language in ('en', 'ko')),
  subject_type text not null check (subject_type in ('artist', 'campaign', 'photo', 'board')),
  subject_id uuid not null,
  artist_id uuid not null references artists,
  remedy text not null check (remedy in ('correction', 'removal')),
  explanation text not null,
  status text not null default 'open' check (status in ('open', 'answered')),
  outcome text
    check (outcome in ('correctArtist', 'hideArtist', 'restoreArtist', 'withdrawDesign', 'removePhoto', 'decline')),
  reason text,
  created_at timestamptz not null,
  answered_at timestamptz,
  constraint rights_requests_state check (
    num_nulls(outcome, reason, answered_at) = case status when 'open' then 3 else 0 end
    and (email is not null) = (status = 'open')
  )
);
create index on rights_requests (status, sequence);

create table public_totals (
  name text primary key,
  total bigint not null default 0
) with (fillfactor = 10);
insert into public_totals (name)
values ('adsWon'), ('winningFandoms'), ('rightsRequestsReceived'), ('rightsRequestsAnswered');

create function count_won_ads() returns trigger language plpgsql as $$
begin
  update public_totals set total = total + (select count(*) from won_ads) where name = 'adsWon';
  update public_totals
  set total = total + (select count(*) from won_ads join gauges on gauges.id = gauge_id where gauges.round = 1)
  where name = 'winningFandoms';
  return null;
end;
$$;
create trigger campaigns_public_totals after insert on campaigns referencing new table as won_ads
  for each statement execute function count_won_ads();

create function increment_public_total() returns trigger language plpgsql as $$
begin
  update public_totals set total = total + 1 where name = tg_argv[0];
  return null;
end;
$$;
create trigger rights_requests_received after insert on rights_requests
  for each row execute function increment_public_total('rightsRequestsReceived');
create trigger rights_requests_answered after update on rights_requests
  for each row when (old.status = 'open' and new.status = 'answered')
  execute function increment_public_total('rightsRequestsAnswered');
`;
