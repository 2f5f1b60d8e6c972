import type {FallbackProps} from 'react-error-boundary';
import {ScrollScreen} from '../../components/Screen';
import {StatusView} from '../../components/StatusView';

export function RenderErrorScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <ScrollScreen>
      <StatusView
        icon="warningFilled"
        headline="Sorry"
        message="Something went wrong on that screen. Your library is safe."
        actions={[{label: 'Start again', icon: 'retry', onPress: () => resetErrorBoundary()}]}
      />
    </ScrollScreen>
  );
}
