import { INTERESTS, LIMITS } from '@second-take/contract';
import type { MemberOptions } from '../support/members';

const BIO =
  'I restore church organs, which means that I spend the week inside an instrument the size of a house, hunting for one pipe that hums. At weekends I swim in whatever is coldest, cook for more people than I have chairs, and lose at chess to my neighbour, who is nine. I’d like to meet someone who reads the plaques in museums, has a firm view on the best biscuit, and will tell me when a story has gone on too long, as this one has. Bonus points if you can carry one end of a harmonium up three flights.';

export const MAX_LENGTH_PROFILE: MemberOptions = {
  displayName: 'Maximiliana Wolfeschlegelstein',
  gender: 'Genderfluid, mostly on Sundays',
  bio: BIO.slice(0, LIMITS.bio),
  interests: INTERESTS.toSorted((left, right) => right.label.length - left.label.length)
    .slice(0, LIMITS.interests)
    .map(({ id }) => id),
};

export const RIGHT_TO_LEFT_PROFILE: MemberOptions = {
  displayName: 'نور الهدى عبد الرحمن',
  bio: 'صيدلانية، أحب التسلق والقهوة والكتب القديمة. أبحث عن شخص يضحك بسهولة.',
};
