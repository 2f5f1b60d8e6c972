import {useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';
import {AppProvider} from '../../hooks/AppContext';
import {openStore} from '../../store/openStore';
import type {OpenedStore} from '../../store/openStore';
import {commonStyles} from '../../styles/common';
import type {AppServices} from '../../types/services';
import {RecoverySheet} from './RecoverySheet';
import {StoreErrorScreen} from './StoreErrorScreen';

/** Renders `children` once the store has loaded. Nothing can save before then. */
export function StoreGate({services, children}: PropsWithChildren<{services: AppServices}>) {
  const [openedStore, setOpenedStore] = useState<OpenedStore | null>(null);
  const [failure, setFailure] = useState<{error: unknown} | null>(null);

  useEffect(() => {
    if (failure !== null) return;
    openStore(services, services.deviceLocale).then(setOpenedStore, error => setFailure({error}));
  }, [services, failure]);

  if (failure) return <StoreErrorScreen error={failure.error} onRetry={() => setFailure(null)} />;
  if (!openedStore) {
    return (
      <View style={[commonStyles.fill, commonStyles.centered]}>
        <Logo size={72} />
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
