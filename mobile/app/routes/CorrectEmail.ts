export { CorrectEmailScreen as default } from '@/components/auth/CorrectEmailScreen';
