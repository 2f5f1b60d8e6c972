import {useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';
import {Spinner} from '../../components/Spinner';
import {AppProvider} from '../../hooks/AppContext';
import type {AppStore} from '../../store/appStore';
import {openStore} from '../../store/openStore';
import type {OpenedStore} from '../../store/openStore';
import {commonStyles} from '../../styles/common';
import type {AppServices} from '../../types/services';
import {RecoverySheet} from './RecoverySheet';
import {StoreErrorScreen} from './StoreErrorScreen';

/**
 * Android mounts the app again when it recreates the activity, while a save or a download can still
 * be running. Two stores over the same files would overwrite each other's changes.
 */
const storesByServices = new WeakMap<AppServices, AppStore>();

async function openStoreOnce(services: AppServices): Promise<OpenedStore> {
  const store = storesByServices.get(services);
  if (store) return {store, recovery: null};
  const openedStore = await openStore(services, services.deviceLocale);
  storesByServices.set(services, openedStore.store);
  return openedStore;
}

/** Renders `children` once the store has loaded. Nothing can save before then. */
export function StoreGate({services, children}: PropsWithChildren<{services: AppServices}>) {
  const [openedStore, setOpenedStore] = useState<OpenedStore | null>(null);
  const [failure, setFailure] = useState<{error: unknown} | null>(null);

  useEffect(() => {
    if (failure !== null) return;
    openStoreOnce(services).then(setOpenedStore, error => setFailure({error}));
  }, [services, failure]);

  if (failure) return <StoreErrorScreen error={failure.error} onRetry={() => setFailure(null)} />;
  if (!openedStore) {
    return (
      <View style={[commonStyles.fill, commonStyles.centered, commonStyles.stack]}>
        <Logo size={72} />
        <Spinner label="Opening your library" />
      </View>
    );
  }
  const {store, recovery} = openedStore;
  return (
    <AppProvider services={services} store={store}>
      {children}
      {recovery && (
        <RecoverySheet
          recovery={recovery}
          onClose={() => setOpenedStore({store, recovery: null})}
        />
      )}
    </AppProvider>
  );
}
