import { LIMITS } from '@second-take/contract';
import type { LegalPage } from './types';

export const TERMS: LegalPage = {
  title: 'Terms',
  icon: 'document-text',
  summary: 'What you agree to when you join Second Take, and what you can expect from us.',
  sections: [
    {
      icon: 'person',
      heading: 'Your account',
      paragraphs: [
        'You must be 18 or over and follow the community rules. Your date of birth is locked once you join.',
        'Your account is for you alone. Keep your password and sign-in codes to yourself: we never ask for them outside the app.',
      ],
    },
    {
      icon: 'videocam',
      heading: 'What you share',
      paragraphs: [
        'Your photos, intro and words stay yours. You let us store them, resize and convert them, and show them to other members so that the app can work. Share only what you have the right to share.',
        `To appear in Discover you need a location, a first photo that shows your face, and an intro of ${LIMITS.introSeconds.min}–${LIMITS.introSeconds.max} seconds.`,
      ],
    },
    {
      icon: 'sparkles',
      heading: 'Free and Plus',
      paragraphs: [
        `Second Take is free, with ${LIMITS.dailyLikes} likes a day. Second Take Plus, where it’s on sale, adds unlimited likes, the list of who viewed you, and rewinding your last pass.`,
        'Plus is billed monthly or yearly by your app store, at the price shown before you buy. It renews until you cancel it in your store account, and the store handles refunds. Deleting your account or the app doesn’t cancel it.',
        'One purchase covers one account at a time. When Plus ends, Views and rewind end with it, and the like limit returns the next day.',
      ],
    },
    {
      icon: 'information-circle',
      heading: 'What we can’t promise',
      paragraphs: [
        'We don’t check identities or backgrounds, and we don’t review profiles before they go live. Use your own judgement about who you meet.',
        'We can’t promise matches, or that the app will always be available.',
      ],
    },
    {
      icon: 'exit',
      heading: 'Leaving and suspension',
      paragraphs: [
        'You can pause your profile or delete your account whenever you like.',
        'If you break the rules, a moderator can hide your photos or intro, or suspend your account. If you’re suspended, we tell you why, you can write to us to appeal, and you can still delete your account.',
      ],
    },
  ],
};
