import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ToastHost } from '@/components/shell/ToastHost';
import { ServicesContext } from '@/context/services';
import { createStore } from '@/store';
import { meApi } from '@/store/me/api';
import { selectIsRestored, selectIsSignedIn } from '@/store/session/slice';
import { createTestEnvironment } from './testEnvironment';

const Stack = createNativeStackNavigator();

/** Renders one screen with a real store and no background tasks. `navigations` records navigation actions. */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const environment = createTestEnvironment(options);
  const { store } = createStore(environment.services);
  await waitFor(() => expect(selectIsRestored(store.getState())).toBe(true));
  if (selectIsSignedIn(store.getState())) await store.dispatch(meApi.endpoints.getMe.initiate());

  const navigations = [];
  render(
    <ServicesContext value={environment.services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <NavigationContainer
            onUnhandledAction={({ type, payload }) => navigations.push({ type, ...payload })}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tested" component={Screen} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>,
  );
  await act(async () => undefined);
  return { ...environment, store, navigations };
}
