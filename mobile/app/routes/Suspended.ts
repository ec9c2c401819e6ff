export { SuspendedScreen as default } from '@/components/settings/SuspendedScreen';
