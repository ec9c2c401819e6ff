import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CoreServices } from '@/services/core/types';
import { BrowserDateInput } from './BrowserDateInput';

export const browserCore = {
  // A browser has no keychain, so the preview keeps its tokens in localStorage.
  secureStorage: AsyncStorage,
  DateInput: BrowserDateInput,
} satisfies Partial<CoreServices>;
