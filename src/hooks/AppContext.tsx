import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createContext, use, useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {createToastStore} from '../components/toastStore';
import type {AppStore} from '../store/appStore';
import {createConnectivityStore} from '../store/connectivity';
import {createDownloads} from '../store/downloads';
import type {AppServices} from '../types/services';

function createAppContextValue(services: AppServices, store: AppStore) {
  return {
    services,
    store,
    downloads: createDownloads(store, services.catalog),
    connectivity: createConnectivityStore(),
    toasts: createToastStore(services.screenReader.announce),
    queryClient: new QueryClient({
      // Retries would stretch the timeout and repeat a 429. Nothing is kept once a screen closes.
      defaultOptions: {
        queries: {retry: false, networkMode: 'always', staleTime: Infinity, gcTime: 0},
        mutations: {networkMode: 'always', gcTime: 0},
      },
    }),
  };
}

const AppContext = createContext<ReturnType<typeof createAppContextValue> | null>(null);

interface Props {
  services: AppServices;
  store: AppStore;
}

export function AppProvider({services, store, children}: PropsWithChildren<Props>) {
  const [value] = useState(() => createAppContextValue(services, store));
  const {connectivity, toasts, queryClient} = value;

  useEffect(
    () =>
      services.networkMonitor.subscribe(isOnline =>
        connectivity.setState({isOnline, isCatalogUnreachable: false}),
      ),
    [services, connectivity],
  );
  useEffect(() => () => toasts.dismissWhere(() => true), [toasts]);

  return (
    <AppContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}

export function useApp() {
  const value = use(AppContext);
  if (!value) throw new Error('useApp requires an AppProvider ancestor');
  return value;
}
