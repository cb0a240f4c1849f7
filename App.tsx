import type { ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from './libs/core/ports/Services';
import { ServicesScope } from './libs/core/providers/ServicesScope';
import type { AppStore } from './libs/redux/buildStore';
import { RootGate } from './src/navigation/RootGate';

interface Props {
  services: Services;
  /** Built on the same services, and shared with background events. */
  store: AppStore;
}

export function App({ services, store }: Props): ReactNode {
  return (
    <ServicesScope value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <RootGate />
        </SafeAreaProvider>
      </Provider>
    </ServicesScope>
  );
}
