import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import type {NavigationState} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {ToastStack} from '../components/ToastStack';
import {useApp} from '../hooks/AppContext';
import {ImportProvider} from '../hooks/import/ImportContext';
import {DetailScreen} from '../screens/detail/DetailScreen';
import {PlayerScreen} from '../screens/player/PlayerScreen';
import {ResultsScreen} from '../screens/results/ResultsScreen';
import {colors} from '../styles/theme';
import type {RootStackParamList} from '../types/navigation';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = {...DarkTheme, colors: {...DarkTheme.colors, background: colors.background}};

const PLAYER_OPTIONS: NativeStackNavigationOptions = {
  // The back swipe on iOS covers the whole screen, and would compete with dragging the text.
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

export function RootNavigator() {
  const {toasts} = useApp();
  const isMotionReduced = useReducedMotion();
  const [hasTabBar, setHasTabBar] = useState(true);

  function handleStateChange(state?: NavigationState): void {
    const routeName = state?.routes[state.index]?.name;
    setHasTabBar(routeName === 'Tabs');
    // A leftover confirmation would cover the subtitle.
    if (routeName === 'Player') toasts.dismissWhere(toast => toast.tone === 'success');
  }

  return (
    <NavigationContainer theme={THEME} onStateChange={handleStateChange}>
      <ImportProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            navigationBarHidden: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Detail" component={DetailScreen} />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{...PLAYER_OPTIONS, animation: isMotionReduced ? 'none' : 'fade'}}
          />
        </Stack.Navigator>
        <ToastStack toastStore={toasts} hasTabBar={hasTabBar} />
      </ImportProvider>
    </NavigationContainer>
  );
}
