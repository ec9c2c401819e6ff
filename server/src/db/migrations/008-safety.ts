export default `
create table blocks (
  blocker_id uuid not null references users on delete cascade,
  -- Not a foreign key: a block outlives the blocked account, and follows its owner to a new one.
  blocked_id uuid not null,
  -- Set once blocked_id is that new account, whose id the blocker must not learn: the id that they blocked.
  original_blocked_id uuid,
  blocked_name text,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  -- Not a foreign key: evidence outlives the reported account.
  reported_id uuid not null,
  reason text not null check (reason in ('fake', 'offensive', 'underage', 'harassment', 'other')),
  note text not null,
  status text not null default 'open' check (status in ('open', 'dismissed', 'actioned')),
  holds_account boolean not null,
  evidence jsonb not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on reports (reporter_id, created_at);
create index on reports (reported_id);
create index reports_queue on reports ((reason <> 'underage'), created_at, id) where status = 'open';
create index on reports (closed_at) where closed_at is not null;

-- Media that a report shows. Its files are kept, even once removed, while a row here refers to it.
create table report_media (
  report_id uuid not null references reports on delete cascade,
  media_id uuid not null references media on delete cascade,
  prompt text,
  caption text,
  primary key (report_id, media_id)
);
create index on report_media (media_id);

-- The log outlives both its report and its moderator.
create table moderation_actions (
  id uuid primary key default gen_random_uuid(),
  report_id uuid references reports on delete set null,
  subject_id uuid not null,
  reason text not null,
  moderator_id uuid references users on delete set null,
  action text not null check (action in ('dismiss', 'hide_media', 'suspend')),
  media_ids uuid[] not null,
  created_at timestamptz not null,
  undone_by uuid references users on delete set null,
  undone_at timestamptz
);
create index on moderation_actions (created_at, id);
create index on moderation_actions (subject_id);
create index on moderation_actions (report_id);

-- A keyed hash of a deleted account's address. It outlives the purge only while something must follow its owner.
create table departed_addresses (
  user_id uuid primary key,
  address_hash text not null,
  barred boolean not null,
  -- The newest account made with the same address.
  successor_id uuid
);
create index on departed_addresses (address_hash);
`;
