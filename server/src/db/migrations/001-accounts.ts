export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  -- The sign-in identity. Both are cleared the moment the account is deleted.
  email text,
  password_hash text,
  confirmed_at timestamptz,
  dob date not null,
  role text not null default 'member' check (role in ('member', 'moderator')),
  -- Kept apart so that lifting a hold or a suspension restores the member's own choice.
  paused boolean not null default false,
  underage_hold boolean not null default false,
  suspension_reason text,
  -- Counted here because the reports themselves expire.
  dismissed_underage_reports integer not null default 0,
  deleted_at timestamptz,
  status text not null generated always as (
    case
      when deleted_at is not null then 'deleted'
      when suspension_reason is not null then 'suspended'
      when paused or underage_hold then 'paused'
      else 'active'
    end
  ) stored,
  time_zone text not null default 'UTC',
  -- A change of zone does not cut short the day in which it is made.
  held_day date,
  held_day_ends_at timestamptz,
  notify_messages boolean not null default true,
  notify_matches boolean not null default true,
  notify_views boolean not null default true,
  notify_by_email boolean not null default false,
  last_active_at timestamptz not null,
  created_at timestamptz not null
) with (fillfactor = 90);
create unique index users_confirmed_email on users (email) where confirmed_at is not null;
create unique index users_unconfirmed_email on users (email) where confirmed_at is null;
create index users_deleted on users (deleted_at) where deleted_at is not null;

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The newest generation of refresh token that has been used.
  used_generation integer not null default 0,
  refreshed_at timestamptz not null
);
create index on sign_ins (user_id);
create index on sign_ins (refreshed_at);

create table refresh_tokens (
  hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  generation integer not null,
  created_at timestamptz not null
);
create index on refresh_tokens (sign_in_id);
create index on refresh_tokens (created_at);

create table mailed_codes (
  id uuid primary key default gen_random_uuid(),
  address_hash text not null,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index on mailed_codes (address_hash);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
`;
