import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from './types';

// Writable while the phone is locked (a refresh may finish then), and excluded from device transfers.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// An uninstall clears AsyncStorage but not the iOS keychain. Without this marker, a reinstall would
// resume the previous installation's session.
const INSTALLATION_MARKER_KEY = 'second-take.installed';

export const secureStorage: KeyValueStore = {
  async getItem(key) {
    const isSameInstallation = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
    return isSameInstallation ? SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS) : null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
