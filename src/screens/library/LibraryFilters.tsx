import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/TextField';
import type {LibraryQuery} from '../../domain/library/queryLibrary';
import {getLanguageName} from '../../domain/search/languages';
import {useStoreData} from '../../hooks/useStoreData';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import type {LibrarySortOrder, SubtitleFile} from '../../types/records';
import {ChoiceSheet} from './ChoiceSheet';

const SORT_LABELS: Record<LibrarySortOrder, string> = {
  lastOpened: 'Last opened',
  dateAdded: 'Date added',
  title: 'Title',
};
const SORT_ORDERS = Object.keys(SORT_LABELS) as LibrarySortOrder[];

function getLanguageLabel(languageCode: string | null): string {
  return languageCode === null ? 'All languages' : getLanguageName(languageCode);
}

function listLanguageCodes(files: SubtitleFile[]): string[] {
  const codes = [...new Set(files.map(file => file.languageCode))];
  return codes.sort((first, second) => (getLanguageName(first) < getLanguageName(second) ? -1 : 1));
}

interface Props {
  query: LibraryQuery;
  onChange: (query: LibraryQuery) => void;
}

export function LibraryFilters({query, onChange}: Props) {
  const files = useStoreData(data => data.files);
  const sortOrder = useStoreData(data => data.settings.librarySortOrder);
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'sort' | 'language' | null>(null);

  return (
    <View style={styles.filters}>
      <TextField
        label="Search your library"
        value={query.text}
        onChangeText={text => onChange({...query, text})}
      />
      <View style={[commonStyles.row, styles.chips]}>
        <Chip
          icon="sort"
          settingName="Sort by"
          label={SORT_LABELS[sortOrder]}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          icon="globe"
          settingName="Language"
          label={getLanguageLabel(query.languageCode)}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
      </View>
      {openSheet === 'sort' && (
        <ChoiceSheet
          title="Sort by"
          choices={SORT_ORDERS}
          selectedChoice={sortOrder}
          getLabel={order => SORT_LABELS[order]}
          onSelect={librarySortOrder => updateSettings({librarySortOrder})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'language' && (
        <ChoiceSheet
          title="Language"
          choices={[null, ...listLanguageCodes(files)]}
          selectedChoice={query.languageCode}
          getLabel={getLanguageLabel}
          onSelect={languageCode => onChange({...query, languageCode})}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({filters: {gap: spacing.sm}, chips: {flexWrap: 'wrap'}});
