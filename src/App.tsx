import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {RootNavigator} from './navigation/RootNavigator';
import {RenderErrorScreen} from './screens/launch/RenderErrorScreen';
import {StoreGate} from './screens/launch/StoreGate';
import {colors} from './styles/theme';
import type {AppServices} from './types/services';

export function App({services}: {services: AppServices}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <StoreGate services={services}>
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </StoreGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.background}});
