import '../global.css';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { ServicesContext } from '@/context/services';
import type { Services } from '@/services/types';
import { createStore } from '@/store';
import { Root } from './Root';

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const { store } = createStore(services);

  return function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <Root />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    );
  };
}
