export default `
create table date_events (
  id uuid primary key default gen_random_uuid(),
  match_id uuid not null references matches on delete cascade,
  -- The match's two members, so that listing someone's dates need not visit all their matches.
  created_by uuid not null,
  created_for uuid not null,
  scheduled_at timestamptz not null,
  place_label text,
  created_at timestamptz not null,
  reminded boolean not null default false,
  -- Never cleared, or a later change of answer would show.
  mutual boolean not null default false
);
create index on date_events (match_id, scheduled_at);
create index on date_events (created_by, scheduled_at, id);
create index on date_events (created_for, scheduled_at, id);
create index on date_events (scheduled_at) where not reminded;

-- Each date twice, once as each of its members sees it.
create view date_sides as
  select id, match_id, created_by as user_id, created_for as other_id, scheduled_at, place_label, created_at, mutual
  from date_events
  union all
  select id, match_id, created_for, created_by, scheduled_at, place_label, created_at, mutual
  from date_events;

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
