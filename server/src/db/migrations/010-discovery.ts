const swipes = `
create table swipes (
  id bigint generated always as identity,
  from_user_id uuid not null references users on delete cascade,
  to_user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  -- The cohort that the other person was in at the time.
  cohort smallint not null,
  action text not null check (action in ('like', 'pass')),
  primary key (from_user_id, to_user_id)
);
create index on swipes (from_user_id, id);
create index on swipes (to_user_id);

create table daily_quotas (
  user_id uuid not null references users on delete cascade,
  day date not null,
  likes_used integer not null,
  primary key (user_id, day)
);
create index on daily_quotas (day);

create function gender_number(gender text) returns integer language sql immutable
  return case gender when 'woman' then 0 when 'man' then 1 else 2 end;

-- As 19950615. The difference of two, divided by 10,000, is an age in whole years.
create function date_number(day date) returns integer language sql immutable
  return (date_part('year', day) * 10000 + date_part('month', day) * 100 + date_part('day', day))::integer;

-- From 0 to 14: three gender groups by five age bands.
create function cohort_of(gender integer, age integer) returns integer language sql immutable
  return gender * 5 + width_bucket(age, array[25, 30, 35, 45]);

create function note_cohort() returns trigger language plpgsql as $$
begin
  select cohort_of(
    gender_number(gender_group),
    (date_number((new.created_at at time zone 'UTC')::date) - date_number(dob)) / 10000
  )
  into new.cohort from users join profiles on user_id = id where id = new.to_user_id;
  return new;
end $$;

create trigger note_cohort before insert on swipes for each row execute function note_cohort();
`;

/** Rings of half a degree of latitude, each cut into cells about 55 km wide. */
const grid = `
create function grid_ring(lat float8) returns integer language sql immutable
  return least(359, greatest(0, floor((lat + 90) * 2)::integer));

create function grid_width(ring integer) returns integer language sql immutable
  return ceil(720 * sin(radians((ring + 0.5::float8) / 2)))::integer;

-- Runs on past the date line, so that a span of columns has no break in it.
create function grid_column(ring integer, lng float8) returns integer language sql immutable
  return floor((lng + 540) / 360 * grid_width(ring))::integer;

create function grid_cell(ring integer, col integer) returns integer language sql immutable
  return ring * 720 + col % grid_width(ring);

create function grid_cells_within(lat float8, lng float8, angle float8) returns integer[]
language plpgsql immutable as $$
declare
  east_west float8 := case
    when abs(lat) + degrees(angle) >= 90 then 180
    else degrees(asin(least(1, sin(angle) / cos(radians(lat)))))
  end;
begin
  return array(
    select distinct grid_cell(ring, col)
    from generate_series(grid_ring(lat - degrees(angle)), grid_ring(lat + degrees(angle))) ring,
      generate_series(grid_column(ring, lng - east_west), grid_column(ring, lng + east_west)) col
  );
end $$;

-- Neighbours of one gender share a shelf, which is a partition of candidates. That keeps the rows that one
-- search reads on few pages, in whatever order people join and move, and with no table to re-cluster.
create function shelf_of(cell integer, gender integer) returns integer language sql immutable
  return (cell / 720 / 4 * 3 + gender) % 16;
`;

const candidates = `
create table interest_bits (id text primary key, place integer not null unique check (place between 0 and 127));

-- Each member's swipes and likes by cohort. This row is also the lock on their row in candidates.
create table swipe_tallies (
  user_id uuid primary key references users on delete cascade,
  swipes integer[] not null default array_fill(0, array[15]),
  likes integer[] not null default array_fill(0, array[15])
) with (fillfactor = 85);

-- One narrow row for each live, active member, with all that ranking needs. Only triggers write here.
create table candidates (
  -- The position as a unit vector, and the cosine of the angle that their distance limit spans.
  x float8 not null,
  y float8 not null,
  z float8 not null,
  reach float8 not null,
  active_ms bigint not null,
  cell integer not null,
  born integer not null,
  shelf smallint not null,
  gender smallint not null,
  -- Serious 0, either 1, casual 2.
  intent smallint not null,
  -- Bits 0 to 2 are genders and bits 3 to 5 intents: their own two, and those that they don't want.
  traits smallint not null,
  refuses smallint not null,
  age_min smallint not null,
  age_max smallint not null,
  interest_count smallint not null,
  -- In hundredths.
  boost smallint not null,
  user_id uuid not null references swipe_tallies on delete cascade,
  interests bit(128) not null,
  -- A byte for each cohort, in 255ths.
  like_rates bytea not null,
  primary key (user_id, shelf)
) partition by list (shelf);
alter table candidates alter interests set storage plain, alter like_rates set storage plain;
-- With age_min and age_max in the index, a row that fails the mutual age filter is never read.
create index on candidates (cell, gender, born, age_min, age_max);

-- The spare room keeps an updated row on its page, and its index entries untouched.
do $$ begin
  for shelf in 0..15 loop
    execute format(
      'create table candidates_%s partition of candidates for values in (%1$s) with (fillfactor = 85)', shelf
    );
  end loop;
end $$;

-- What candidates must hold.
create view candidate_sources as
select
  cos(radians(lat)) * cos(radians(lng)) as x,
  cos(radians(lat)) * sin(radians(lng)) as y,
  sin(radians(lat)) as z,
  cos(max_km / 6371::float8) as reach,
  (date_part('epoch', last_active_at) * 1000)::bigint as active_ms,
  placed.cell,
  date_number(dob) as born,
  shelf_of(placed.cell, placed.gender) as shelf,
  placed.gender,
  placed.intent,
  (1 << placed.gender) | (8 << placed.intent) as traits,
  ('woman' <> all(genders))::integer + 2 * ('man' <> all(genders))::integer
    + 4 * ('nonbinary' <> all(genders))::integer + 8 * ('serious' <> all(intents))::integer
    + 16 * ('either' <> all(intents))::integer + 32 * ('casual' <> all(intents))::integer as refuses,
  age_min,
  -- 99 means 99 and over.
  case age_max when 99 then 999 else age_max end as age_max,
  picked.interest_count,
  (
    select least(5, greatest(0, count(distinct rater_id) - 2))
    from date_ratings where ratee_id = users.id and answer = 'yes'
  ) as boost,
  user_id,
  picked.interests,
  (
    select string_agg(set_byte(' ', 0, (510 * (liked + 1) + swiped + 2) / (2 * (swiped + 2))), '')
    from unnest(likes, swipes) tally (liked, swiped)
  ) as like_rates
from users
  join profiles on user_id = users.id
  join preferences using (user_id)
  join swipe_tallies using (user_id),
  lateral (
    select
      grid_cell(grid_ring(lat), grid_column(grid_ring(lat), lng)) as cell,
      gender_number(gender_group) as gender,
      case intent when 'serious' then 0 when 'casual' then 2 else 1 end as intent
  ) placed,
  lateral (
    select count(*) as interest_count, coalesce(bit_or(1::bit(128) << place), 0::bit(128)) as interests
    from interest_bits where interest_bits.id = any(profiles.interests)
  ) picked
where is_live and status = 'active';
`;

const triggers = `
create function open_tally() returns trigger language plpgsql as $$
begin
  insert into swipe_tallies (user_id) values (new.id);
  return null;
end $$;

create trigger open_tally after insert on users for each row execute function open_tally();

create function refresh_candidate(member uuid) returns void language plpgsql as $$
declare
  fresh candidates;
begin
  -- Of two parallel changes to one member, the second waits here and then reads both.
  perform from swipe_tallies where user_id = member for no key update;
  select * into fresh from candidate_sources where user_id = member;
  if found then
    update candidates set (
      x, y, z, reach, active_ms, cell, born, shelf, gender, intent, traits, refuses,
      age_min, age_max, interest_count, boost, user_id, interests, like_rates
    ) = row(fresh.*)
    where user_id = member and shelf = fresh.shelf;
    if found then return; end if;
  end if;
  delete from candidates where user_id = member;
  insert into candidates select fresh.* where fresh.user_id is not null;
end $$;

create function tally_swipe(swipe swipes, change integer) returns void language plpgsql as $$
begin
  update swipe_tallies set
    swipes[swipe.cohort + 1] = swipes[swipe.cohort + 1] + change,
    likes[swipe.cohort + 1] = likes[swipe.cohort + 1] + change * (swipe.action = 'like')::integer
  -- A swipe still tells of the swiper's taste once the other account is erased.
  where user_id = swipe.from_user_id and exists (select from users where id = swipe.to_user_id);
  if found then perform refresh_candidate(swipe.from_user_id); end if;
end $$;

create function keep_candidates() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'users' then perform refresh_candidate(new.id);
    when 'profiles', 'preferences' then perform refresh_candidate(new.user_id);
    when 'date_ratings' then perform refresh_candidate(coalesce(new.ratee_id, old.ratee_id));
    when 'swipes' then
      if tg_op = 'INSERT' then perform tally_swipe(new, 1); else perform tally_swipe(old, -1); end if;
  end case;
  return null;
end $$;

-- These run at commit. The member's tally is then the last lock that a transaction takes, so it cannot
-- deadlock with the order in which any feature locks its own rows.
create constraint trigger keep_candidates after update on users initially deferred for each row
  when ((old.status, old.dob, old.last_active_at) <> (new.status, new.dob, new.last_active_at))
  execute function keep_candidates();
create constraint trigger add_candidates after insert on profiles initially deferred for each row
  when (new.is_live) execute function keep_candidates();
create constraint trigger keep_candidates after update on profiles initially deferred for each row
  when ((old.is_live or new.is_live) and old is distinct from new) execute function keep_candidates();
create constraint trigger keep_candidates after insert or update on preferences
  initially deferred for each row execute function keep_candidates();
create constraint trigger keep_candidates after insert or delete or update of answer on date_ratings
  initially deferred for each row execute function keep_candidates();
create constraint trigger keep_candidates after insert or delete on swipes
  initially deferred for each row execute function keep_candidates();
`;

export default swipes + grid + candidates + triggers;
