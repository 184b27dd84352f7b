import '@/core/i18n';
import type { Store } from '@reduxjs/toolkit';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ToastProvider } from '@/components/Toast';
import { useFontsReady } from '@/core/fonts';
import { createQueryClient } from '@/core/network';
import { restoreSession } from '../account/repository';
import { type AppStore, openStore } from '../store/store';
import { BackgroundWork } from './BackgroundWork';

async function launch(): Promise<AppStore> {
  const store = await openStore();
  await store.dispatch(restoreSession());
  return store;
}

/** Opens what the phone has stored. A failure reaches the error boundary, whose Retry starts over. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [launched, setLaunched] = useState<{ store?: AppStore; error?: unknown }>({});
  const fontsReady = useFontsReady();
  useEffect(() => {
    launch().then(
      (store) => setLaunched({ store }),
      (error: unknown) => setLaunched({ error }),
    );
  }, []);
  if (launched.error) throw launched.error;
  if (!launched.store || !fontsReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Provider store={launched.store as Store}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            {children}
            <BackgroundWork />
          </ToastProvider>
        </QueryClientProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
