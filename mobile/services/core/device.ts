import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { DeviceDateInput } from './DeviceDateInput';
import type { CoreServices } from './types';

// Writable while the phone is locked (a refresh may finish then), and excluded from device transfers.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceCore: CoreServices = {
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  },
  storage: AsyncStorage,
  subscribeToNetwork(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
    return () => subscription.remove();
  },
  DateInput: DeviceDateInput,
};
