export { LocationScreen as default } from '@/components/onboarding/LocationScreen';
