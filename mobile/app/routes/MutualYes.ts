export { MutualYesScreen as default } from '@/components/dates/MutualYesScreen';
