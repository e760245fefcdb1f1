import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { createStore, openConnection } from '@/api';
import { SettingsContext } from '@/config';
import { DeviceContext } from '@/device';

import { restore } from './restore';
import { Root } from './Root';

import type { AppServices } from '@/api';
import type { ComponentType, ReactElement } from 'react';

/** Builds the app on what an entry point hands in. */
export function createApp(services: AppServices): ComponentType {
  const store = createStore();
  openConnection(services, store);
  const restored = restore(services.device.storage);

  return function App(): ReactElement {
    const [isRestored, setIsRestored] = useState(false);
    useEffect(() => {
      restored.then(() => setIsRestored(true));
    }, []);

    return (
      <DeviceContext value={services.device}>
        <SettingsContext value={services.settings}>
          <Provider store={store}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>{isRestored && <Root />}</KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </Provider>
        </SettingsContext>
      </DeviceContext>
    );
  };
}
