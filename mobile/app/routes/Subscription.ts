export { SubscriptionScreen as default } from '@/components/plus/SubscriptionScreen';
