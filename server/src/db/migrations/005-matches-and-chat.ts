const indexesFor = (member: string, side: number) => `
create index on matches (${member}, status, active_at, id);
create index on matches (${member}, active_at, id) where status = 'active' and last_seq = 0;
create index on matches (${member}) include (unread) where status = 'active' and unread[${side}] > 0;
create index on matches (${member}, ended_at, id) where ended_at is not null;`;

const seenBy = (member: string, side: number, other: string, otherSide: number) => `
  select id, ${member} as user_id, ${other} as other_id, ${side} as side,
    status, conversation_id, created_at, ended_at, active_at, last_seq,
    unread[${side}] as unread_count,
    delivered_up_to[${side}] as my_delivered, read_up_to[${side}] as my_read,
    delivered_up_to[${otherSide}] as their_delivered, read_up_to[${otherSide}] as their_read
  from matches`;

export default `
create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  -- Only a suspended match can become active again.
  status text not null default 'active' check (status in ('active', 'unmatched', 'blocked', 'suspended')),
  conversation_id uuid not null unique default gen_random_uuid(),
  created_at timestamptz not null,
  ended_at timestamptz,
  -- When the last message was sent, or the match was made.
  active_at timestamptz(3) not null default now(),
  last_seq integer not null default 0,
  -- Pairs: user_a's figure, then user_b's.
  unread integer[] not null default '{0,0}',
  delivered_up_to integer[] not null default '{0,0}',
  read_up_to integer[] not null default '{0,0}',
  unique (user_a, user_b),
  check (user_a < user_b)
) with (fillfactor = 80);
${indexesFor('user_a', 1)}
${indexesFor('user_b', 2)}

-- Each match twice, once as each of its members sees it.
create view match_sides as ${seenBy('user_a', 1, 'user_b', 2)} union all ${seenBy('user_b', 2, 'user_a', 1)};

create table messages (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null references matches (conversation_id) on delete cascade,
  seq integer not null,
  sender_id uuid not null,
  temp_id text collate "C" not null,
  body text not null,
  sent_at timestamptz not null,
  primary key (conversation_id, seq),
  constraint messages_stored_once unique (sender_id, temp_id)
);
`;
