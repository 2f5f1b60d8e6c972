import {ScrollScreen} from '../../components/Screen';
import {StatusView} from '../../components/StatusView';
import {getErrorMessage} from '../../domain/errorMessages';
import {getErrorCode} from '../../utils/AppError';

export function StoreErrorScreen({error, onRetry}: {error: unknown; onRetry: () => void}) {
  return (
    <ScrollScreen>
      {getErrorCode(error) === 'storeTooNew' ? (
        <StatusView icon="libraryFilled" headline="Update first" message={getErrorMessage(error)} />
      ) : (
        <StatusView
          icon="libraryFilled"
          headline="Can't open"
          message="Your library couldn't be read just now. Nothing in it was changed."
          actions={[{label: 'Retry', icon: 'retry', onPress: onRetry}]}
        />
      )}
    </ScrollScreen>
  );
}
