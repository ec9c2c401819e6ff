export { PreviewScreen as default } from '@/components/intro/PreviewScreen';
