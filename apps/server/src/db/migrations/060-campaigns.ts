export const campaignsSchema = `
create table campaigns (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity unique,
  gauge_id uuid not null unique,
  artist_id uuid not null,
  status text not null default 'pending' check (status in ('pending', 'scheduled', 'running', 'done')),
  station text,
  start_date date,
  end_date date check (end_date >= start_date),
  design_url text,
  rank_at_win integer,
  won_at timestamptz not null,
  foreign key (gauge_id, artist_id) references gauges (id, artist_id)
);
create index on campaigns (artist_id, sequence);
`;
