import type {ButtonProps} from '../../components/Button';
import {CatalogErrorView} from '../../components/CatalogErrorView';
import {StatusView} from '../../components/StatusView';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConnectivity} from '../../hooks/useConnectivity';
import type {SearchCriteria} from '../../types/catalog';
import {getErrorCode} from '../../utils/AppError';
import {ResultSkeleton} from './ResultSkeleton';
import type {useSearchResults} from './useSearchResults';

interface Props {
  query: ReturnType<typeof useSearchResults>;
  criteria: SearchCriteria;
  onShowAllTypes: () => void;
}

/** What the list shows while it has no rows: offline, loading, failed or empty. */
export function NoResultsStatus({query, criteria, onShowAllTypes}: Props) {
  const {goBack, openTab} = useAppNavigation();
  const {isOffline} = useConnectivity();
  const editAction: ButtonProps = {label: 'Edit search', icon: 'rename', onPress: goBack};

  if (isOffline) {
    return (
      <StatusView
        icon="offlineFilled"
        headline="No signal"
        message="Results will appear when the catalog can be reached."
        actions={[{label: 'Open library', icon: 'library', onPress: () => openTab('Library')}]}
      />
    );
  }
  if (query.isPending || query.isFetching) return <ResultSkeleton rowCount={6} label="Searching" />;
  if (query.isError) {
    const retryAction: ButtonProps = {
      label: 'Retry',
      icon: 'retry',
      onPress: () => query.refetch(),
    };
    const isTooShort = getErrorCode(query.error) === 'queryTooShort';
    return <CatalogErrorView error={query.error} action={isTooShort ? editAction : retryAction} />;
  }
  const allTypesAction = {label: 'Show movies and series', onPress: onShowAllTypes};
  return (
    <StatusView
      icon="searchFilled"
      headline="No match"
      message="No subtitles found. Try another language or spelling."
      actions={criteria.mediaType === 'all' ? [editAction] : [editAction, allTypesAction]}
    />
  );
}
