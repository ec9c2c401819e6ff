export { SessionLoadingScreen as default } from '@/components/shell/SessionLoadingScreen';
