import type { LegalPage } from './types';

export const COMMUNITY_RULES: LegalPage = {
  title: 'Community rules',
  icon: 'people',
  summary:
    'Second Take is open to adults of every gender, orientation and background. These rules keep it a good place to meet.',
  sections: [
    {
      icon: 'calendar',
      heading: 'Be 18 or over',
      paragraphs: [
        'Give your real date of birth. If someone reports that you’re under 18, your profile can be paused until a moderator has looked. We tell you when that happens.',
      ],
    },
    {
      icon: 'person',
      heading: 'Be yourself',
      paragraphs: [
        'Use your own name, photos and intro video. Your first photo must show your face. Don’t pose as someone else.',
      ],
    },
    {
      icon: 'heart',
      heading: 'Be kind',
      paragraphs: [
        'No harassment, threats or hate. Keep nudity and violence out of your profile, and don’t send sexual messages that nobody asked for. Take no for an answer.',
      ],
    },
    {
      icon: 'cash',
      heading: 'Come to date',
      paragraphs: [
        'Don’t advertise, sell or ask for money. Never send money or a sign-in code to anyone you meet here.',
      ],
    },
    {
      icon: 'lock-closed',
      heading: 'Keep it between you',
      paragraphs: ['Don’t share someone’s profile, video or messages without their permission.'],
    },
    {
      icon: 'cafe',
      heading: 'Meet safely',
      paragraphs: [
        'We don’t check anyone’s identity or background. Meet somewhere public, make your own way there and back, and use “Tell a friend” when you log a date.',
        'If you’re in danger, call your local emergency number first.',
      ],
    },
    {
      icon: 'flag',
      heading: 'Report and block',
      paragraphs: [
        'You can report or block someone from their profile, your chat or Past matches. We don’t tell them who did. A block works at once, both ways.',
        'Moderators look at photos, videos and messages only after a report. They can hide a photo or video, or suspend the account. A suspended address can’t join again.',
      ],
    },
  ],
};
