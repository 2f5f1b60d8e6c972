import {StyleSheet, View} from 'react-native';
import {Gradient} from '../../components/Gradient';
import {IconButton} from '../../components/IconButton';
import {Spinner} from '../../components/Spinner';
import {ControlText} from '../../components/Text';
import type {ActiveDownload} from '../../store/downloads';
import {commonStyles} from '../../styles/common';
import {gradients, sizes, spacing} from '../../styles/theme';

export function DownloadProgress({progress, cancel}: ActiveDownload) {
  const percent = progress === null ? undefined : Math.round(progress * 100);
  return (
    <View style={[commonStyles.pill, commonStyles.row, styles.container]}>
      <View style={[commonStyles.decoration, {width: `${percent ?? 0}%`}]}>
        <Gradient colors={gradients.action} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Downloading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[commonStyles.fill, commonStyles.row, styles.status]}>
        {percent === undefined && <Spinner label="Waiting for the catalog" />}
        <ControlText variant="subtitle">
          {percent === undefined ? 'Downloading…' : `Downloading ${percent}%`}
        </ControlText>
      </View>
      <IconButton
        label="Cancel download"
        icon="close"
        variant="plain"
        disabled={!cancel}
        onPress={cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {minHeight: sizes.primaryButton, paddingRight: spacing.xs, overflow: 'hidden'},
  status: {justifyContent: 'center', paddingLeft: sizes.touchTarget},
});
