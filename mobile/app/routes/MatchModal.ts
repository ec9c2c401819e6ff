export { MatchModalScreen as default } from '@/components/match/MatchModalScreen';
