import type { RegisterListeners } from '@/store/types';

export const registerDatesListeners: RegisterListeners = () => undefined;
