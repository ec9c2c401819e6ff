export { PastMatchesScreen as default } from '@/components/dates/PastMatchesScreen';
