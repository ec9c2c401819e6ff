export { ViewsScreen as default } from '@/components/views/ViewsScreen';
