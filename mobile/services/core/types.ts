import type { ComponentType, ReactNode } from 'react';
import type { Scheme } from '@/constants/colors';
import type { WallClockMode } from '@/utils/wallClock';

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** All values are in the format of `toWallClock`. */
export interface DateInputProps {
  label: string;
  mode: WallClockMode;
  /** An empty string when unset. */
  value: string;
  /** Shown by the picker while `value` is empty. Defaults to now. */
  initialPickerValue?: string;
  maxValue?: string;
  scheme: Scheme;
  onChange: (value: string) => void;
  /** Content of the collapsed field. */
  children: ReactNode;
}

export interface CoreServices {
  /** Encrypted, and for tokens only. */
  secureStorage: KeyValueStore;
  storage: KeyValueStore;
  /** Calls `onChange` when connectivity changes. Returns the unsubscribe function. */
  subscribeToNetwork: (onChange: (hasNetwork: boolean) => void) => () => void;
  DateInput: ComponentType<DateInputProps>;
}
