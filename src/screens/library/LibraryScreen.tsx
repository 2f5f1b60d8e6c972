import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ContinueWatchingCard} from '../../components/ContinueWatchingCard';
import {Screen, ScrollScreen, useScrollProps} from '../../components/Screen';
import {StatusView} from '../../components/StatusView';
import {TabHeader} from '../../components/TabHeader';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {filterFiles, sortFiles} from '../../domain/library/queryLibrary';
import type {LibraryQuery} from '../../domain/library/queryLibrary';
import {useImportFromPicker} from '../../hooks/import/ImportContext';
import {useContinueWatching} from '../../hooks/useContinueWatching';
import {useStoreData} from '../../hooks/useStoreData';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import {FileSheet} from './FileSheet';
import {LibraryFilters} from './LibraryFilters';
import {LibraryRow} from './LibraryRow';
import {useFileActions} from './useFileActions';

const EMPTY_QUERY: LibraryQuery = {text: '', languageCode: null};

export function LibraryScreen() {
  const isEmpty = useStoreData(data => data.files.length === 0);
  return isEmpty ? <EmptyLibrary /> : <FileList />;
}

function EmptyLibrary() {
  const importFromPicker = useImportFromPicker();
  return (
    <ScrollScreen hasTabBar>
      <TabHeader title="Library" />
      <StatusView
        icon="subtitlesFilled"
        headline="Nothing yet"
        message="Your library is empty. Search or import an SRT file."
        actions={[{label: 'Import', icon: 'import', onPress: importFromPicker}]}
      />
    </ScrollScreen>
  );
}

function FileList() {
  const files = useStoreData(data => data.files);
  const sortOrder = useStoreData(data => data.settings.librarySortOrder);
  const importFromPicker = useImportFromPicker();
  const continueWatching = useContinueWatching();
  const isShortWindow = useIsShortWindow();
  const scrollProps = useScrollProps(true);
  const {openSheet, runAction, closeSheet} = useFileActions();
  const [query, setQuery] = useState(EMPTY_QUERY);
  const sortedFiles = useMemo(() => sortFiles(files, sortOrder), [files, sortOrder]);
  const visibleFiles = useMemo(() => filterFiles(sortedFiles, query), [sortedFiles, query]);
  const isFiltered = query.text !== '' || query.languageCode !== null;

  return (
    <Screen>
      <FlashList
        {...scrollProps}
        testID="library-list"
        data={visibleFiles}
        keyExtractor={file => file.id}
        // Keeping the position would scroll new and reordered rows out of view.
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => <LibraryRow file={item} onAction={runAction} />}
        ListHeaderComponent={
          <View style={[commonStyles.column, commonStyles.stack, styles.header]}>
            <TabHeader title="Library">
              <Chip label="Import" icon="import" onPress={importFromPicker} />
            </TabHeader>
            <LibraryFilters query={query} onChange={setQuery} />
            {continueWatching && !isFiltered && !isShortWindow && (
              <ContinueWatchingCard {...continueWatching} />
            )}
          </View>
        }
        ListEmptyComponent={
          <StatusView
            icon="searchFilled"
            headline="No match"
            message="Nothing in your library matches. Try other words or another language."
            actions={[
              {label: 'Clear filters', variant: 'secondary', onPress: () => setQuery(EMPTY_QUERY)},
            ]}
          />
        }
      />
      {openSheet && (
        <FileSheet key={openSheet.kind} {...openSheet} onAction={runAction} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingVertical: spacing.md}});
