import { LIVE_REQUIREMENTS, type LiveRequirement, type Me } from '@second-take/contract';

const REMEDIES = {
  about: { label: 'Edit your details', route: 'EditAbout' },
  photo: { label: 'Add a photo', route: 'EditPhotos' },
  video: { label: 'Add a new intro', route: 'EditIntro' },
  location: { label: 'Set your location', route: 'Location' },
} as const;

function getRequirementTitle({ photos, video }: Me['profile'], requirement: LiveRequirement): string {
  if (requirement === 'video' && video?.status === 'hidden') return 'A moderator hid your intro';
  if (requirement === 'photo' && photos.some(({ status }) => status === 'hidden'))
    return 'A moderator hid your photo';
  return 'Your profile is missing something';
}

/** For each unmet requirement: its cause, and the screen that resolves it. */
export const describeMissingRequirements = (me: Me) =>
  me.missing.map((requirement) => ({
    requirement,
    title: getRequirementTitle(me.profile, requirement),
    message: `Add ${LIVE_REQUIREMENTS[requirement]} to return to Discover. Your chats carry on.`,
    remedy: REMEDIES[requirement],
  }));
