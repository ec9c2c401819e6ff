import type { RegisterListeners } from '@/store/types';

export const registerChatListeners: RegisterListeners = () => undefined;
