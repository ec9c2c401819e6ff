import { PRIVACY } from './privacy';
import { COMMUNITY_RULES } from './rules';
import { TERMS } from './terms';

export const LEGAL_PAGES = { rules: COMMUNITY_RULES, terms: TERMS, privacy: PRIVACY };

export const LEGAL_PAGE_NAMES = ['rules', 'terms', 'privacy'] as const;
