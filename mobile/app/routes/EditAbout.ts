export { AboutScreen as default } from '@/components/onboarding/AboutScreen';
