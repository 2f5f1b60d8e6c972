import {StyleSheet, View} from 'react-native';
import {Banner, OfflineBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ContinueWatchingCard} from '../../components/ContinueWatchingCard';
import {IconButton} from '../../components/IconButton';
import {Logo} from '../../components/Logo';
import {ScrollScreen} from '../../components/Screen';
import {SearchFilters} from '../../components/SearchFilters';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useApp} from '../../hooks/AppContext';
import {useImportFromPicker} from '../../hooks/import/ImportContext';
import {useConnectivity} from '../../hooks/useConnectivity';
import {useContinueWatching} from '../../hooks/useContinueWatching';
import {useStoreData} from '../../hooks/useStoreData';
import {useSuggestedLanguages} from '../../hooks/useSuggestedLanguages';
import {sizes, spacing} from '../../styles/theme';
import {FirstSteps} from './FirstSteps';
import {RecentQueries} from './RecentQueries';
import {useSearchForm} from './useSearchForm';

export function SearchScreen() {
  const hasCatalog = useApp().services.catalog !== null;
  const {isOffline, createRetryHandler} = useConnectivity();
  const form = useSearchForm();
  const importFromPicker = useImportFromPicker();
  const continueWatching = useContinueWatching();
  const suggestedLanguageCodes = useSuggestedLanguages();
  const recentQueries = useStoreData(data => data.recentQueries);
  const isShortWindow = useIsShortWindow();
  const canSearch = hasCatalog && !isOffline;

  return (
    <ScrollScreen hasTabBar>
      <View style={styles.logo}>
        <Logo size={30} />
      </View>
      {!isShortWindow && (
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.5} style={styles.heading}>
          {'What are you\nwatching?'}
        </Text>
      )}
      <TextField
        label="Movie or series title"
        value={form.query}
        errorMessage={form.errorMessage}
        onChangeText={form.setQuery}
        onSubmitEditing={canSearch ? form.submit : undefined}
        submitButton={
          <IconButton
            label="Search subtitles"
            icon="arrowRight"
            variant="primary"
            disabled={!canSearch}
            onPress={form.submit}
          />
        }
      />
      <SearchFilters
        {...form.filters}
        suggestedLanguageCodes={suggestedLanguageCodes}
        onChange={form.changeFilters}
      />
      {hasCatalog && isOffline && (
        <OfflineBanner onRetry={createRetryHandler(form.submitIfValid)} />
      )}
      {!hasCatalog && (
        <>
          <Banner
            tone="info"
            message="There's no catalog in this build"
            detail="Search is off. Importing, your library and the player all work."
          />
          <Button label="Import an SRT file" icon="import" onPress={importFromPicker} />
        </>
      )}
      {continueWatching && <ContinueWatchingCard {...continueWatching} />}
      {canSearch && recentQueries.length > 0 && (
        <RecentQueries queries={recentQueries} onSelect={form.search} />
      )}
      {canSearch && recentQueries.length === 0 && !continueWatching && <FirstSteps />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  logo: {justifyContent: 'center', minHeight: sizes.touchTarget},
  heading: {marginBottom: spacing.sm},
});
