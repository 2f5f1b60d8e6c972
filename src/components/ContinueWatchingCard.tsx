import {StyleSheet, View} from 'react-native';
import {formatFullTitle, formatLanguage} from '../domain/library/titleLabels';
import type {WatchProgress} from '../domain/library/watchProgress';
import {commonStyles} from '../styles/common';
import {gradients, radii, sizes, spacing, textColors} from '../styles/theme';
import type {SubtitleFile} from '../types/records';
import {formatDuration, joinDetails} from '../utils/format';
import {Gradient} from './Gradient';
import {Icon} from './Icon';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  file: SubtitleFile;
  progress: WatchProgress;
  onPress: () => void;
}

export function ContinueWatchingCard({file, progress, onPress}: Props) {
  const title = formatFullTitle(file);
  const details = joinDetails(formatLanguage(file), `${formatDuration(progress.remainingMs)} left`);
  return (
    <Touchable
      label={`Continue watching ${title}, ${details}`}
      onPress={onPress}
      style={[commonStyles.card, styles.card]}>
      <Gradient colors={gradients.continueWatching} direction="diagonal" />
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <Text variant="caption" color="secondary">
            Continue watching
          </Text>
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {details}
          </Text>
        </View>
        <View style={[commonStyles.centered, styles.playMark]}>
          <Icon name="playFilled" color="inverse" />
        </View>
      </View>
      <ProgressBar fraction={progress.fraction} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg},
  playMark: {
    width: sizes.primaryButton,
    height: sizes.primaryButton,
    borderRadius: radii.pill,
    backgroundColor: textColors.primary,
  },
});
