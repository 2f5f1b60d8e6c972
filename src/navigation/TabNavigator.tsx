import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabParamList} from '../types/navigation';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
