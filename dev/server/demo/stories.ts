import type { ReportReason } from '@second-take/contract';

export interface Story {
  between: [string, string];
  matchedHoursAgo: number;
  /** They take turns, and the second of the two begins. */
  chat?: string[];
  /** One in the past has a yes from the second of the two. */
  date?: { inDays: number; place: string };
}

export const STORIES: Story[] = [
  {
    between: ['Theo', 'Inês'],
    matchedHoursAgo: 140,
    chat: [
      'A furniture maker with one chair. Where do guests sit?',
      'They get the chair. I stand and look proud of it.',
      'Café Lume has plenty, and a trio on most nights. Shall we?',
      'Yes. I promise not to turn any of them over.',
    ],
    date: { inDays: -2, place: 'Café Lume' },
  },
  {
    between: ['Maya', 'Idris'],
    matchedHoursAgo: 120,
    chat: [
      'I also stay for the credits. I like to pick a favourite name.',
      'Finally. There’s a restored print on at the Ideal this week.',
      'Sold. I’ll bring the quiet snacks.',
      'Row five, in the middle. See you there.',
    ],
    date: { inDays: -2, place: 'Cinema Ideal' },
  },
  {
    between: ['Robin', 'Odile'],
    matchedHoursAgo: 70,
    chat: ['Go on, then. Ask your one question too many.', 'What did you read on the way to Trieste?'],
  },
  {
    between: ['Lena', 'Luca'],
    matchedHoursAgo: 50,
    chat: [
      'Which tram do you drive? I could wait for you at the last stop.',
      'I’d rather keep work out of this, thanks.',
      'Come on. I can just try every line until I find you.',
      'Please don’t. I mean it.',
      'Challenge accepted.',
    ],
  },
  {
    between: ['Theo', 'Ama'],
    matchedHoursAgo: 27,
    chat: ['Three records for a desert island. No thinking.', 'Kind of Blue, three times, in case of sand.'],
  },
  {
    between: ['Maya', 'Sasha'],
    matchedHoursAgo: 22,
    chat: ['Do your sets ever need forty identical bowls?', 'They need forty that break on cue. Interested?'],
  },
  { between: ['Theo', 'Priya'], matchedHoursAgo: 9 },
  { between: ['Maya', 'River'], matchedHoursAgo: 6 },
  { between: ['Theo', 'Kai'], matchedHoursAgo: 3 },
  {
    between: ['Maya', 'Kwame'],
    matchedHoursAgo: 2,
    chat: [
      'Serious question: does anything you build have to stay up?',
      'For two hours and an interval.',
      'I envy you. Ramen, and then I’ll show you a bridge?',
    ],
    date: { inDays: 4, place: 'Noodle Bar by the docks' },
  },
  {
    between: ['Theo', 'Noor'],
    matchedHoursAgo: 1,
    chat: [
      'Your intro made me laugh out loud on the tram',
      'That was take eleven, so thank you. Bouldering this week?',
      'I’m in. 7 at the wall?',
    ],
    date: { inDays: 3, place: 'North Wall' },
  },
];

export const VIEWS: [viewer: string, viewed: string, hoursAgo: number][] = [
  ['Harjit', 'Maya', 96],
  ['Margit', 'Theo', 60],
  ['Freya', 'Maya', 30],
  ['Yuki', 'Theo', 8],
  ['Tomi', 'Maya', 4],
];

export const REPORTS: { by: string; about: string; hoursAgo: number; reason: ReportReason; note: string }[] =
  [
    {
      by: 'Lena',
      about: 'Luca',
      hoursAgo: 48,
      reason: 'harassment',
      note: 'I said no twice, and he says that he will come and find me at work.',
    },
    {
      by: 'Wei',
      about: 'Anders',
      hoursAgo: 20,
      reason: 'fake',
      note: 'I’m sure this is the man who reads the weather on television.',
    },
    {
      by: 'Zuri',
      about: 'Sam',
      hoursAgo: 5,
      reason: 'underage',
      note: 'He looks like someone in my little brother’s class.',
    },
  ];
