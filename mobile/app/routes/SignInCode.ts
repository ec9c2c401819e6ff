export { SignInCodeScreen as default } from '@/components/auth/SignInCodeScreen';
