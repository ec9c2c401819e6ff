import type { RegisterListeners } from '@/store/types';

export const registerDeckListeners: RegisterListeners = () => undefined;
