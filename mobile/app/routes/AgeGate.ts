export { AgeGateScreen as default } from '@/components/auth/AgeGateScreen';
