export default `
create table profiles (
  user_id uuid primary key references users on delete cascade,
  display_name text,
  gender text,
  gender_group text check (gender_group in ('woman', 'man', 'nonbinary')),
  intent text check (intent in ('serious', 'casual', 'either')),
  -- Null until that step of setup is saved, even if saved empty.
  bio text,
  interests text[],
  -- Already snapped to the grid.
  lat double precision,
  lng double precision,
  place text,
  location_updated_at timestamptz,
  hide_distance boolean not null default false,
  setup_finished_at timestamptz,
  -- Kept by a trigger on media.
  has_face_photo boolean not null default false,
  has_intro boolean not null default false,
  is_live boolean not null generated always as (
    setup_finished_at is not null and lat is not null and has_face_photo and has_intro
  ) stored
);

create table preferences (
  user_id uuid primary key references users on delete cascade,
  genders text[] not null default '{woman,man,nonbinary}',
  age_min smallint not null default 18,
  age_max smallint not null default 99,
  max_km smallint not null default 50,
  intents text[] not null default '{serious,casual,either}'
);
`;
