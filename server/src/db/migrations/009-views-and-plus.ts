export default `
create table profile_views (
  id uuid primary key default gen_random_uuid(),
  viewer_id uuid not null references users on delete cascade,
  viewed_id uuid not null references users on delete cascade,
  viewed_at timestamptz not null
);

create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  plan text not null check (plan in ('monthly', 'yearly')),
  status text not null check (status in ('active', 'grace', 'expired')),
  expires_at timestamptz not null,
  original_transaction_id text not null unique
);
`;
