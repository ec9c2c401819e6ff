export default `
create table swipes (
  id bigint generated always as identity,
  from_user_id uuid not null references users on delete cascade,
  to_user_id uuid not null references users on delete cascade,
  action text not null check (action in ('like', 'pass')),
  created_at timestamptz not null,
  primary key (from_user_id, to_user_id)
);
create index on swipes (to_user_id);

create table daily_quotas (
  user_id uuid not null references users on delete cascade,
  day date not null,
  likes_used integer not null,
  primary key (user_id, day)
);
`;
