export default `
create table date_events (
  id uuid primary key default gen_random_uuid(),
  match_id uuid not null references matches on delete cascade,
  created_by uuid not null,
  scheduled_at timestamptz not null,
  place_label text,
  created_at timestamptz not null
);
create index on date_events (match_id);

create table date_ratings (
  id uuid primary key default gen_random_uuid(),
  date_event_id uuid not null references date_events on delete cascade,
  rater_id uuid not null,
  ratee_id uuid not null,
  answer text not null check (answer in ('no', 'maybe', 'yes')),
  created_at timestamptz not null,
  unique (date_event_id, rater_id)
);
create index on date_ratings (rater_id);
create index on date_ratings (ratee_id);
`;
