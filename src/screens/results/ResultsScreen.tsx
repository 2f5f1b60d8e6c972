import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FlatList, StyleSheet, View} from 'react-native';
import {OfflineBanner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {Screen, useScrollProps} from '../../components/Screen';
import {SearchFilters} from '../../components/SearchFilters';
import {ControlText} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConnectivity} from '../../hooks/useConnectivity';
import {useSuggestedLanguages} from '../../hooks/useSuggestedLanguages';
import {commonStyles} from '../../styles/common';
import {sizes, spacing} from '../../styles/theme';
import {SEARCH_PAGE_SIZE} from '../../types/limits';
import type {RootStackParamList} from '../../types/navigation';
import {formatCount} from '../../utils/format';
import {NextPageStatus} from './NextPageStatus';
import {NoResultsStatus} from './NoResultsStatus';
import {ResultRow} from './ResultRow';
import {useSearchResults} from './useSearchResults';

export function ResultsScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Results'>) {
  const criteria = route.params;
  const {goBack, openDetail} = useAppNavigation();
  const {isOffline, createRetryHandler} = useConnectivity();
  const suggestedLanguageCodes = useSuggestedLanguages();
  const scrollProps = useScrollProps();
  const query = useSearchResults(criteria);
  const results = query.data?.pages.flatMap(page => page.results) ?? [];
  const totalCount = query.data?.pages.at(-1)?.totalCount ?? 0;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen>
      <View style={styles.header}>
        <View style={[commonStyles.column, commonStyles.stack]}>
          <View style={commonStyles.row}>
            <IconButton label="Back" icon="back" onPress={goBack} />
            <View style={styles.titles}>
              <ControlText role="heading" variant="subtitle" style={commonStyles.centeredText}>
                “{criteria.query}”
              </ControlText>
              {results.length > 0 && (
                <ControlText variant="caption" color="secondary" style={commonStyles.centeredText}>
                  {formatCount(totalCount, 'subtitle')}
                </ControlText>
              )}
            </View>
          </View>
          <SearchFilters
            languageCode={criteria.languageCode}
            mediaType={criteria.mediaType}
            suggestedLanguageCodes={suggestedLanguageCodes}
            onChange={changes => navigation.setParams(changes)}
          />
          {isOffline && <OfflineBanner onRetry={createRetryHandler(loadNextPage)} />}
        </View>
      </View>
      <FlatList
        // A new list for new criteria starts at the top.
        key={JSON.stringify(criteria)}
        {...scrollProps}
        testID="results-list"
        data={results}
        initialNumToRender={SEARCH_PAGE_SIZE}
        keyExtractor={result => result.remoteId}
        renderItem={({item}) => <ResultRow result={item} onOpen={openDetail} />}
        onEndReachedThreshold={0.5}
        onEndReached={isOffline || query.isError ? undefined : loadNextPage}
        ListEmptyComponent={
          <NoResultsStatus
            query={query}
            criteria={criteria}
            onShowAllTypes={() => navigation.setParams({mediaType: 'all'})}
          />
        }
        ListFooterComponent={
          results.length > 0 && !isOffline ? (
            <NextPageStatus query={query} onLoad={loadNextPage} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  titles: {flex: 1, marginRight: sizes.touchTarget + spacing.sm},
});
