export default `
create table device_tokens (
  token text primary key,
  user_id uuid not null references users on delete cascade,
  sign_in_id uuid not null unique references sign_ins on delete cascade,
  platform text not null,
  updated_at timestamptz not null
);
create index on device_tokens (user_id);

-- A notice is kept only until it has been shown.
create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  title text not null,
  body text not null,
  about_user_id uuid references users on delete cascade,
  -- Not foreign keys: a match, and a date that has started, go only with one of the two members above.
  match_id uuid,
  date_id uuid,
  -- Tells apart notices of one kind about one person. A repeat takes the place of the earlier one.
  topic text not null default '',
  created_at timestamptz not null,
  constraint notices_repeat unique nulls not distinct (about_user_id, user_id, kind, topic)
);
create index on notices (user_id, created_at);
create index on notices (created_at);

create table activity_mails (
  user_id uuid primary key references users on delete cascade,
  sent_at timestamptz,
  next_at timestamptz not null
);
create index users_wanting_mail on users (id) where notify_by_email;
`;
