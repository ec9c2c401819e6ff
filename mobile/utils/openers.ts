import type { Card, Interest, INTRO_PROMPTS } from '@second-take/contract';
import { compareInterests } from './cards';

const PROMPT_OPENERS: Record<(typeof INTRO_PROMPTS)[number], string> = {
  'My perfect Sunday': 'Is there room for two in that Sunday?',
  'The last thing that made me laugh': 'What never fails to make you laugh?',
  'I could talk for hours about': 'I’ve got an hour. Tell me more.',
  'A tour of my favourite corner': 'How did you find that corner?',
  'The meal I’d cook for you': 'You cook, I bring dessert?',
  'My most useless talent': 'How did you discover that talent?',
  'What my friends tease me about': 'Be honest: do your friends have a point?',
  'A small thing that makes my day': 'What’s made your day today?',
  'The trip I still think about': 'Would you do that trip again?',
  'Our first date, if I planned it': 'That first date sounds good. When?',
  'An opinion I’ll defend': 'Go on then, defend that opinion.',
  'What I’m learning right now': 'How’s the learning going?',
  'The song I never skip': 'What comes after that song?',
  'Two truths and a lie': 'I think I spotted the lie.',
  'What I’m hoping to find': 'What does a good start look like to you?',
};
const OPENER_BY_PROMPT = new Map(Object.entries(PROMPT_OPENERS));

const INTEREST_OPENERS: Partial<Record<string, string>> = {
  climbing: 'Where do you climb?',
  hiking: 'Which trail should I do next?',
  running: 'Where’s your favourite run?',
  baking: 'What’s your signature bake?',
  cooking: 'What’s your signature dish?',
  books: 'What are you reading right now?',
  film: 'Which film do you make people watch?',
  travel: 'Where are you off to next?',
  dogs: 'Tell me about the best dog you know.',
  cats: 'Tell me about the best cat you know.',
};

const FALLBACK_OPENERS = ['How many takes did your intro need?', 'What’s been the best part of your week?'];

function getInterestOpener({ id, label, category }: Interest): string {
  const specificOpener = INTEREST_OPENERS[id];
  if (specificOpener) return specificOpener;
  return category === 'Food and drink'
    ? `Best ${label.toLowerCase()} in town: go.`
    : `${label}, you too! How did that start?`;
}

/** First messages for `card`: from shared interests, then from the intro's prompt, then general ones. */
export function suggestOpeners(card: Card, myInterestIds: string[], openerCount: number): string[] {
  const interestOpeners = compareInterests(card.interests, myInterestIds)
    .filter(({ isShared }) => isShared)
    .slice(0, openerCount - 1)
    .map(getInterestOpener);
  const promptOpener = OPENER_BY_PROMPT.get(card.video?.prompt ?? '');
  return [...interestOpeners, promptOpener, ...FALLBACK_OPENERS]
    .filter((opener) => opener !== undefined)
    .slice(0, openerCount);
}
