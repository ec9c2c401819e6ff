export { ReportScreen as default } from '@/components/safety/ReportScreen';
