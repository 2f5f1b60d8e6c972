import {useIsFocused} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useStoreData} from '../../hooks/useStoreData';
import {findFile} from '../../store/selectors';
import {colors} from '../../styles/theme';
import type {RootStackParamList} from '../../types/navigation';
import {LoadingView, LoadErrorView} from './PlayerStatusViews';
import {PlayerSurface} from './PlayerSurface';
import {SessionProvider} from './SessionProvider';
import {useCueTimeline} from './useCueTimeline';

export function PlayerScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Player'>) {
  const {fileId, opensEncodingOptions} = route.params;
  const file = useStoreData(data => findFile(data, fileId));
  const {data: timeline, error, refetch} = useCueTimeline(file);
  const isFocused = useIsFocused();

  const isDeleted = file === undefined;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  function renderContent() {
    if (!file) return null;
    if (error) return <LoadErrorView file={file} error={error} onRetry={() => refetch()} />;
    if (!timeline) return <LoadingView />;
    return (
      <SessionProvider key={fileId} fileId={fileId} timeline={timeline}>
        <PlayerSurface file={file} opensEncodingOptions={opensEncodingOptions} />
      </SessionProvider>
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar hidden />}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1, backgroundColor: colors.playerBackground}});
