export { DateLoggerScreen as default } from '@/components/dates/DateLoggerScreen';
