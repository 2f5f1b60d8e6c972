import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ScrollScreen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {StatusView} from '../../components/StatusView';
import {getErrorMessage} from '../../domain/errorMessages';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMissingFileActions} from '../../hooks/useMissingFileActions';
import {commonStyles} from '../../styles/common';
import {colors} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {getErrorCode} from '../../utils/AppError';

function StatusScreen({children}: PropsWithChildren) {
  const {goBack} = useAppNavigation();
  return (
    <ScrollScreen backdrop={<View style={[commonStyles.decoration, styles.backdrop]} />}>
      <IconButton label="Close player" icon="chevronDown" onPress={goBack} />
      {children}
    </ScrollScreen>
  );
}

export function LoadingView() {
  return (
    <StatusScreen>
      <View style={[commonStyles.fill, commonStyles.centered]}>
        <Spinner label="Opening" />
      </View>
    </StatusScreen>
  );
}

interface Props {
  file: SubtitleFile;
  error: unknown;
  onRetry: () => void;
}

export function LoadErrorView({file, error, onRetry}: Props) {
  const missingFileActions = useMissingFileActions(file);
  const isMissing = getErrorCode(error) === 'fileNotFound';
  return (
    <StatusScreen>
      <StatusView
        icon="fileErrorFilled"
        headline={isMissing ? 'Gone' : "Can't open"}
        message={getErrorMessage(error)}
        actions={
          isMissing ? missingFileActions : [{label: 'Retry', icon: 'retry', onPress: onRetry}]
        }
      />
    </StatusScreen>
  );
}

const styles = StyleSheet.create({backdrop: {backgroundColor: colors.playerBackground}});
