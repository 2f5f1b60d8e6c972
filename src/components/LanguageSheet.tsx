import {useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {findLanguages} from '../domain/search/languages';
import {sizes, spacing} from '../styles/theme';
import {LanguageTile} from './LanguageTile';
import {NoMatchText} from './NoMatchText';
import {Sheet} from './Sheet';
import type {SheetHandle} from './Sheet';
import {TextField} from './TextField';

const MIN_TILE_WIDTH = 118;

interface Props {
  title: string;
  selectedCode: string;
  /** Listed after the selected language and before the rest. */
  suggestedCodes?: string[];
  onSelect: (languageCode: string) => void;
  onClose: () => void;
}

export function LanguageSheet({
  title,
  selectedCode,
  suggestedCodes = [],
  onSelect,
  onClose,
}: Props) {
  const sheetRef = useRef<SheetHandle>(null);
  const [query, setQuery] = useState('');
  // Fixed when the sheet opens, so that tiles do not move as it closes on a selection.
  const [preferredCodes] = useState([selectedCode, ...suggestedCodes]);
  const sheetWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const columnCount = Math.max(2, Math.floor(sheetWidth / MIN_TILE_WIDTH));

  function selectLanguage(languageCode: string): void {
    onSelect(languageCode);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      hasList
      searchField={<TextField label="Find a language" value={query} onChangeText={setQuery} />}
      onClose={onClose}>
      <FlatList
        key={columnCount}
        data={findLanguages(query, preferredCodes)}
        numColumns={columnCount}
        keyExtractor={language => language.code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
        ListEmptyComponent={
          <NoMatchText>No language by that name. Check the spelling.</NoMatchText>
        }
        renderItem={({item: language}) => (
          <View style={{width: `${100 / columnCount}%`}}>
            <LanguageTile
              language={language}
              isSelected={language.code === selectedCode}
              onPress={() => selectLanguage(language.code)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: spacing.md, paddingBottom: spacing.lg},
});
