import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLanguageName} from '../domain/search/languages';
import {MEDIA_TYPE_LABELS} from '../domain/search/resultLabels';
import {commonStyles} from '../styles/common';
import type {SearchCriteria} from '../types/catalog';
import {Chip} from './Chip';
import {LanguageSheet} from './LanguageSheet';
import {SegmentedControl} from './SegmentedControl';

export type Filters = Pick<SearchCriteria, 'languageCode' | 'mediaType'>;

interface Props extends Filters {
  suggestedLanguageCodes: string[];
  onChange: (changes: Partial<Filters>) => void;
}

export function SearchFilters({languageCode, mediaType, suggestedLanguageCodes, onChange}: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[commonStyles.row, styles.filters]}>
      <Chip
        icon="globe"
        settingName="Language"
        label={getLanguageName(languageCode)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <SegmentedControl
        label="Content type"
        options={MEDIA_TYPE_LABELS}
        value={mediaType}
        onChange={value => onChange({mediaType: value})}
      />
      {isSheetOpen && (
        <LanguageSheet
          title="Subtitle language"
          selectedCode={languageCode}
          suggestedCodes={suggestedLanguageCodes}
          onSelect={code => onChange({languageCode: code})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({filters: {flexWrap: 'wrap'}});
