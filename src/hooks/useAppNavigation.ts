import {useNavigation} from '@react-navigation/native';
import type {NavigationProp} from '@react-navigation/native';
import {useMemo} from 'react';
import type {SearchCriteria} from '../types/catalog';
import type {RootStackParamList, TabParamList} from '../types/navigation';

/** `pop` returns to a screen that is already in the stack, so two Players never run at once. */
const POP = {pop: true};

export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  return useMemo(
    () => ({
      goBack: () => navigation.goBack(),
      isScreenFocused: () => navigation.isFocused(),
      openTab: (screen: keyof TabParamList) => navigation.navigate('Tabs', {screen}, POP),
      openResults: (criteria: SearchCriteria) => navigation.navigate('Results', criteria),
      /** Like `openResults`, but closes whatever is open above the tabs. */
      startSearch: (criteria: SearchCriteria) => {
        navigation.navigate('Tabs', {screen: 'Search'}, POP);
        navigation.navigate('Results', criteria);
      },
      openDetail: (remoteId: string) => navigation.navigate('Detail', {remoteId}),
      openPlayer: (fileId: string, opensEncodingOptions = false) =>
        navigation.navigate('Player', {fileId, opensEncodingOptions}, POP),
    }),
    [navigation],
  );
}
