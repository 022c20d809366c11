export const campaignsSchema = `
create table campaigns (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity unique,
  gauge_id uuid not null unique,
  artist_id uuid not null,
  version integer not null default 1,
  station text,
  station_sign jsonb,
  location text,
  start_date date,
  end_date date check (end_date >= start_date),
  design_url text,
  design_aspect_ratio double precision check ((design_aspect_ratio is null) = (design_url is null)),
  rights_basis text check (rights_basis in ('textOnly', 'ownArtwork', 'licensed')),
  licence_note text check (licence_note is null or rights_basis is not distinct from 'licensed'),
  is_design_withdrawn boolean not null default false,
  rank_at_win integer,
  won_at timestamptz not null,
  announced_at timestamptz,
  requeued_at timestamptz,
  foreign key (gauge_id, artist_id) references gauges (id, artist_id),
  constraint campaigns_booking check (
    num_nulls(station, station_sign, start_date, end_date, announced_at) = 0
    or num_nonnulls(station, station_sign, start_date, end_date, announced_at, location) = 0
  ),
  constraint campaigns_design check (
    case when start_date is null or is_design_withdrawn then rights_basis is null and design_url is null
    else rights_basis is not null and (design_url is not null or rights_basis = 'textOnly') end
  )
);
create index on campaigns (artist_id, sequence);
create index on campaigns (artist_id, won_at);
create index on campaigns (sequence) where start_date is null;
create index on campaigns (artist_id, sequence) where start_date is null;
create index on campaigns (start_date, sequence) where start_date is not null;
create index on campaigns (end_date, sequence) where end_date is not null;
create index on campaigns (artist_id, start_date, sequence) where start_date is not null;
create index on campaigns (artist_id, end_date, sequence) where end_date is not null;
create index on campaigns (design_url) where design_url is not null;

create function reject_campaign_deletion() returns trigger language plpgsql as $$
begin
  raise exception 'Every completed round keeps its campaign; % is not allowed', tg_op;
end;
$$;
create trigger campaigns_never_deleted before delete or truncate on campaigns
  for each statement execute function reject_campaign_deletion();

create table campaign_changes (
  campaign_id uuid not null references campaigns,
  version integer not null,
  kind text not null check (kind in ('announced', 'updated', 'requeued', 'designWithdrawn')),
  summary jsonb not null,
  reason text check (reason is not null or kind = 'announced'),
  created_at timestamptz not null,
  primary key (campaign_id, version)
);

create table station_photos (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  campaign_id uuid not null references campaigns,
  url text not null,
  created_at timestamptz not null,
  unique (url, campaign_id)
);
create index on station_photos (campaign_id, sequence);

create table seen_wins (
  user_id uuid not null references users,
  artist_id uuid not null references artists,
  campaign_sequence bigint not null,
  primary key (user_id, artist_id)
);

alter table gauge_targets alter target drop not null, add check (target is not null or artist_id is not null);
`;
