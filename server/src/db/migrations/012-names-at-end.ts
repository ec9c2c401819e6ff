export default `
-- The display names of user_a and user_b when the match ended. A later rename must not reach the other member.
alter table matches add column names_at_end text[];

create function get_display_names(user_a uuid, user_b uuid) returns text[] language sql stable
  return array[
    (select display_name from profiles where user_id = user_a),
    (select display_name from profiles where user_id = user_b)
  ];

update matches set names_at_end = get_display_names(user_a, user_b) where ended_at is not null;
`;
