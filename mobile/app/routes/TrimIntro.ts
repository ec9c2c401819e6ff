export { TrimScreen as default } from '@/components/intro/TrimScreen';
