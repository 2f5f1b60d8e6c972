import type {NavigatorScreenParams} from '@react-navigation/native';
import type {SearchCriteria} from './catalog';

export type TabParamList = {
  Search: undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Results: SearchCriteria;
  Detail: {remoteId: string};
  Player: {fileId: string; opensEncodingOptions?: boolean};
};
