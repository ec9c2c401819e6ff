export { BioScreen as default } from '@/components/onboarding/BioScreen';
