import type { RegisterListeners } from '@/store/types';

export const registerNoticesListeners: RegisterListeners = () => undefined;
