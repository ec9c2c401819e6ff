import type { RegisterListeners } from '@/store/types';

export const registerUploadsListeners: RegisterListeners = () => undefined;
