export { RateDateScreen as default } from '@/components/dates/RateDateScreen';
