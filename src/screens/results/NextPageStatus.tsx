import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {getErrorMessage} from '../../domain/errorMessages';
import {commonStyles} from '../../styles/common';
import {getErrorCode} from '../../utils/AppError';
import {ResultSkeleton} from './ResultSkeleton';
import type {useSearchResults} from './useSearchResults';

interface Props {
  query: ReturnType<typeof useSearchResults>;
  onLoad: () => void;
}

export function NextPageStatus({query, onLoad}: Props) {
  if (query.isFetching) return <ResultSkeleton rowCount={1} label="Loading more" />;
  if (!query.hasNextPage) return null;
  // An `unreachable` error is out of date here: the footer shows only while the app is online.
  const hasError = query.isError && getErrorCode(query.error) !== 'unreachable';
  return (
    <View style={commonStyles.column}>
      {hasError ? (
        <Banner
          tone="error"
          message={getErrorMessage(query.error)}
          action={{label: 'Retry', onPress: onLoad}}
        />
      ) : (
        <Button label="Show more" variant="secondary" onPress={onLoad} />
      )}
    </View>
  );
}
