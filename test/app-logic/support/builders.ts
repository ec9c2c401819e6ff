import type { Card, Match, Me } from '@second-take/contract';

export const buildId = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const buildMe = (overrides: Partial<Me> = {}): Me => ({
  id: buildId(1),
  email: 'ana@example.com',
  confirmed: true,
  dob: '1996-04-02',
  age: 30,
  role: 'member',
  status: 'active',
  underageHold: false,
  suspensionReason: null,
  isLive: true,
  missing: [],
  setupStep: null,
  profile: {
    displayName: 'Ana',
    gender: 'Woman',
    genderGroup: 'woman',
    intent: 'serious',
    bio: '',
    interests: ['climbing'],
    place: 'Lisbon',
    photos: [],
    video: null,
    nextVideo: null,
  },
  preferences: {
    genders: ['woman', 'man'],
    ageMin: 25,
    ageMax: 40,
    maxKm: 50,
    intents: ['serious', 'either'],
  },
  settings: {
    paused: false,
    hideDistance: false,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    notifyMessages: true,
    notifyMatches: true,
    notifyViews: true,
    notifyByEmail: false,
  },
  subscription: { plan: null, status: 'none', expiresAt: null },
  likesLeft: 25,
  likesResetAt: new Date(Date.now() + 6 * 3_600_000).toISOString(),
  supportEmail: 'help@example.com',
  ...overrides,
});

const buildMedia = (name: string) => ({
  id: buildId(900),
  url: `http://server.invalid/${name}`,
  width: 720,
  height: 1280,
  thumbhash: '',
});

export const buildCard = (overrides: Partial<Card> = {}): Card => ({
  userId: buildId(2),
  displayName: 'Maya',
  age: 29,
  gender: 'Woman',
  intent: 'serious',
  bio: 'Set designer, slow runner, fast eater.',
  interests: ['climbing', 'cycling'],
  distanceKm: 3,
  photos: [{ ...buildMedia('large.jpg'), smallUrl: buildMedia('small.jpg').url, focus: { x: 0.5, y: 0.4 } }],
  video: {
    ...buildMedia('intro.mp4'),
    posterUrl: buildMedia('poster.jpg').url,
    durationSec: 22,
    prompt: 'My perfect Sunday',
    caption: null,
  },
  ...overrides,
});

export const buildMatch = (overrides: Partial<Match> = {}): Match => ({
  id: buildId(100),
  conversationId: buildId(200),
  profile: buildCard(),
  lastMessage: null,
  unreadCount: 0,
  createdAt: new Date().toISOString(),
  ...overrides,
});
