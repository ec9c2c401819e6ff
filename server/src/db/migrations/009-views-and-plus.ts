export default `
create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  plan text not null check (plan in ('monthly', 'yearly')),
  -- The status follows from these two and the clock, so it is never stored.
  expires_at timestamptz not null,
  grace_ends_at timestamptz,
  original_transaction_id text not null unique,
  receipt text not null,
  recheck_at timestamptz
);
create index on subscriptions (recheck_at) where recheck_at is not null;

-- Each viewer's latest view of each member.
create table profile_views (
  viewer_id uuid not null references users on delete cascade,
  viewed_id uuid not null references users on delete cascade,
  viewed_at timestamptz(3) not null,
  viewer_day date not null,
  -- Whether view_counts includes this row.
  counted boolean not null default false,
  primary key (viewer_id, viewed_id)
);
create index on profile_views (viewed_id, viewed_at, viewer_id);
create index on profile_views (viewed_at);

-- Only chores write these, so that viewing a popular member never waits for a lock on theirs.
create table view_counts (
  user_id uuid primary key references users on delete cascade,
  viewers integer not null
);

create function uncount_views() returns trigger language plpgsql as $$
begin
  update view_counts set viewers = viewers - lost.views
  from (select viewed_id, count(*) as views from gone where counted group by viewed_id) lost
  where user_id = lost.viewed_id;
  return null;
end $$;

create trigger uncount_views after delete on profile_views
  referencing old table as gone for each statement execute function uncount_views();

-- Views whose "counted" may be wrong, until a chore settles them. Without a viewed_id, all of that viewer's.
-- The triggers below only append here, so they take no lock and cannot deadlock with anything.
create table view_doubts (viewer_id uuid not null, viewed_id uuid);
create index on view_doubts (viewed_id);

create function doubt_views_between(one uuid, other uuid) returns void language sql as $$
  insert into view_doubts select * from (values (one, other), (other, one)) pair
  -- Erasing an account removes its blocks, which must leave no trace of it here.
  where (select count(*) from users where id in (one, other)) = 2
$$;

create function doubt_views() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'profile_views' then insert into view_doubts values (new.viewer_id, new.viewed_id);
    when 'users' then insert into view_doubts values (new.id, null);
    when 'profiles' then insert into view_doubts values (new.user_id, null);
    when 'matches' then insert into view_doubts values (new.user_a, new.user_b), (new.user_b, new.user_a);
    when 'blocks' then
      perform doubt_views_between(old.blocker_id, old.blocked_id), doubt_views_between(new.blocker_id, new.blocked_id);
  end case;
  return null;
end $$;

-- One trigger for a new view, and one for each thing that the rule for who may see whom reads.
create trigger doubt_views after insert on profile_views for each row execute function doubt_views();
create trigger doubt_views after update on users
  for each row when (old.status <> new.status) execute function doubt_views();
create trigger doubt_views after update on profiles
  for each row when (old.is_live <> new.is_live) execute function doubt_views();
create trigger doubt_views after insert or update of status on matches for each row execute function doubt_views();
create trigger doubt_views after insert or update or delete on blocks for each row execute function doubt_views();

-- Free members who were viewed today, and when their day ends.
create table view_digests (
  user_id uuid primary key references users on delete cascade,
  due_at timestamptz not null
);
create index on view_digests (due_at);
`;
