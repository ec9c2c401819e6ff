export default `
create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  status text not null default 'active' check (status in ('active', 'unmatched', 'blocked')),
  conversation_id uuid not null unique default gen_random_uuid(),
  created_at timestamptz not null,
  ended_at timestamptz,
  unique (user_a, user_b),
  check (user_a < user_b)
);
create index on matches (user_b);

create table messages (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null references matches (conversation_id) on delete cascade,
  seq integer not null,
  sender_id uuid not null,
  temp_id text not null,
  body text not null,
  sent_at timestamptz not null,
  primary key (conversation_id, seq),
  unique (sender_id, temp_id)
);
`;
