export { PhotosScreen as default } from '@/components/photos/PhotosScreen';
