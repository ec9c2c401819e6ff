export { ProfileDetailScreen as default } from '@/components/profileDetail/ProfileDetailScreen';
