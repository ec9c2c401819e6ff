import type { RegisterListeners } from '@/store/types';

export const registerPlusListeners: RegisterListeners = () => undefined;
