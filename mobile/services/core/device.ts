import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { DeviceDateInput } from './DeviceDateInput';
import { secureStorage } from './secureStorage';
import type { CoreServices } from './types';

export const deviceCore: CoreServices = {
  secureStorage,
  storage: AsyncStorage,
  subscribeToNetwork(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
    return () => subscription.remove();
  },
  DateInput: DeviceDateInput,
};
