export { ChatMenuScreen as default } from '@/components/chat/ChatMenuScreen';
