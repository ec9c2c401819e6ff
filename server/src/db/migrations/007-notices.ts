export default `
create table device_tokens (
  token text primary key,
  user_id uuid not null references users on delete cascade,
  sign_in_id uuid not null unique references sign_ins on delete cascade,
  platform text not null,
  updated_at timestamptz not null
);
create index on device_tokens (user_id);
`;
