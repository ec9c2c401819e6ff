export { IntroScreen as default } from '@/components/intro/IntroScreen';
