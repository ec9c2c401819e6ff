import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { Platform, Text } from 'react-native';
import { deviceCore } from '@/services/core/device';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  };
});

const { secureStorage, subscribeToNetwork, DateInput } = deviceCore;

describe('secureStorage', () => {
  const KEY = 'second-take.tokens';
  beforeEach(() => secureStorage.setItem(KEY, 'secret'));

  test('reads a stored value', async () => {
    expect(await secureStorage.getItem(KEY)).toBe('secret');
  });

  test('restricts the keychain item to this device', () => {
    expect(NativeSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith('secret', KEY, {
      keychainAccessible: 'thisDeviceOnly',
    });
  });

  test('removes a value', async () => {
    await secureStorage.removeItem(KEY);
    expect(await secureStorage.getItem(KEY)).toBeNull();
  });

  test('ignores a keychain item from before a reinstall', async () => {
    await AsyncStorage.clear();
    expect(await secureStorage.getItem(KEY)).toBeNull();
  });
});

describe('subscribeToNetwork', () => {
  test.each([
    [true, true],
    [false, false],
    [undefined, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const onChange = jest.fn();
    subscribeToNetwork(onChange);
    const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

    emitNetworkState({ isConnected });

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('removes its listener on unsubscribe', () => {
    const unsubscribe = subscribeToNetwork(jest.fn());
    unsubscribe();
    expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  });
});

describe('DateInput', () => {
  /** Returns the props of the native picker. */
  async function openPicker() {
    render(
      <DateInput
        label="Date of birth"
        mode="date"
        value=""
        initialPickerValue="2002-01-01"
        maxValue="2027-01-08"
        scheme="dark"
        onChange={jest.fn()}
      >
        <Text>Choose a date</Text>
      </DateInput>,
    );
    await userEvent.press(screen.getByRole('button'));
    return Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  }

  test('opens at initialPickerValue while it is empty', async () => {
    const { value } = await openPicker();
    expect(value.toDateString()).toBe('Tue Jan 01 2002');
  });

  test('allows dates before 1970', async () => {
    const { minimumDate } = await openPicker();
    expect(minimumDate.getFullYear()).toBe(1900);
  });
});
