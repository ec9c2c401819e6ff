export { RecorderScreen as default } from '@/components/intro/RecorderScreen';
