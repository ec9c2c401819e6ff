export { GoLiveScreen as default } from '@/components/onboarding/GoLiveScreen';
