export { ModerationReportScreen as default } from '@/components/moderation/ModerationReportScreen';
