import {getErrorMessage} from '../domain/errorMessages';
import {getErrorCode} from '../utils/AppError';
import type {ErrorCode} from '../utils/AppError';
import type {ButtonProps} from './Button';
import {StatusView} from './StatusView';
import type {StatusViewProps} from './StatusView';

type Artwork = Pick<StatusViewProps, 'icon' | 'headline'>;

const DEFAULT_ARTWORK: Artwork = {icon: 'warningFilled', headline: 'No luck'};
const ARTWORK_BY_CODE: Partial<Record<ErrorCode, Artwork>> = {
  timeout: {icon: 'stopwatchFilled', headline: 'No answer'},
  rateLimited: {icon: 'stopwatchFilled', headline: 'One moment'},
  keyRejected: {icon: 'keyFilled', headline: 'Locked out'},
  queryTooShort: {icon: 'searchFilled', headline: 'Add the year'},
  subtitleNotFound: {icon: 'fileErrorFilled', headline: 'Gone'},
};

export function CatalogErrorView({error, action}: {error: unknown; action: ButtonProps}) {
  const code = getErrorCode(error);
  const artwork = (code && ARTWORK_BY_CODE[code]) ?? DEFAULT_ARTWORK;
  return <StatusView {...artwork} message={getErrorMessage(error)} actions={[action]} />;
}
