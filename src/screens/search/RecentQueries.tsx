import {StyleSheet, View} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {getLanguageName} from '../../domain/search/languages';
import {MEDIA_TYPE_LABELS} from '../../domain/search/resultLabels';
import {useApp} from '../../hooks/AppContext';
import {useShowError} from '../../hooks/useShowError';
import {clearRecentQueries} from '../../store/preferences';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import type {SearchCriteria} from '../../types/catalog';
import type {RecentQuery} from '../../types/records';
import {joinDetails} from '../../utils/format';

interface Props {
  queries: RecentQuery[];
  onSelect: (criteria: SearchCriteria) => void;
}

export function RecentQueries({queries, onSelect}: Props) {
  const {store} = useApp();
  const showError = useShowError();
  return (
    <View>
      <View style={[commonStyles.row, styles.header]}>
        <Text role="heading" variant="subtitle" style={commonStyles.fill}>
          Recent searches
        </Text>
        <TextButton
          label="Clear"
          color="secondary"
          onPress={() => clearRecentQueries(store).catch(showError)}
        />
      </View>
      <ListGroup>
        {queries.map(({id, text, languageCode, mediaType}) => (
          <ListRow
            key={id}
            icon="history"
            title={text}
            value={joinDetails(getLanguageName(languageCode), MEDIA_TYPE_LABELS[mediaType])}
            onPress={() => onSelect({query: text, languageCode, mediaType})}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({header: {marginTop: spacing.xs}});
