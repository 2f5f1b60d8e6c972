import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useQuery} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {CatalogErrorView} from '../../components/CatalogErrorView';
import {Gradient} from '../../components/Gradient';
import {IconButton} from '../../components/IconButton';
import {ScrollScreen} from '../../components/Screen';
import {Skeleton, SkeletonShape} from '../../components/Skeleton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCatalog} from '../../hooks/useCatalog';
import {commonStyles} from '../../styles/common';
import {getCoverTint} from '../../styles/coverTint';
import {radii, sizes} from '../../styles/theme';
import type {RootStackParamList} from '../../types/navigation';
import {DetailFacts} from './DetailFacts';
import {DetailHero, POSTER_SIZE} from './DetailHero';
import {DownloadSection} from './DownloadSection';

function TintBackdrop({title}: {title: string}) {
  const [tint] = getCoverTint(title);
  return (
    <View style={[commonStyles.decoration, styles.backdrop]}>
      <Gradient colors={[tint, tint]} opacities={[0.62, 0]} direction="vertical" />
    </View>
  );
}

function DetailSkeleton() {
  return (
    <Skeleton label="Loading details">
      <SkeletonShape {...POSTER_SIZE} alignSelf="center" />
      <SkeletonShape width="40%" height={28} alignSelf="center" />
      <SkeletonShape width="55%" height={16} alignSelf="center" />
      <SkeletonShape height={sizes.primaryButton} borderRadius={radii.pill} />
      <SkeletonShape height={88} borderRadius={radii.card} />
    </Skeleton>
  );
}

export function DetailScreen({route}: NativeStackScreenProps<RootStackParamList, 'Detail'>) {
  const {remoteId} = route.params;
  const {goBack} = useAppNavigation();
  const catalog = useCatalog();
  const {
    data: result,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['details', remoteId],
    queryFn: ({signal}) => catalog.details(remoteId, signal),
  });

  return (
    <ScrollScreen backdrop={result && <TintBackdrop title={result.title} />}>
      <IconButton label="Back" icon="back" onPress={goBack} style={styles.backButton} />
      {isFetching && <DetailSkeleton />}
      {!isFetching && error && (
        <CatalogErrorView
          error={error}
          action={{label: 'Retry', icon: 'retry', onPress: () => refetch()}}
        />
      )}
      {result && (
        <>
          <DetailHero result={result} />
          <DownloadSection key={remoteId} result={result} />
          <DetailFacts result={result} />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  backdrop: {height: 440},
  // The poster rises beside the button.
  backButton: {zIndex: 1, marginBottom: -36},
});
