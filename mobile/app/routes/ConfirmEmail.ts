export { ConfirmEmailScreen as default } from '@/components/auth/ConfirmEmailScreen';
