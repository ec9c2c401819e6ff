export { EditProfileScreen as default } from '@/components/editProfile/EditProfileScreen';
