import {StyleSheet, View} from 'react-native';
import {CoverTile} from '../../components/CoverTile';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatFullTitle, formatLanguage} from '../../domain/library/titleLabels';
import {getWatchProgress} from '../../domain/library/watchProgress';
import {useStoreData} from '../../hooks/useStoreData';
import {findPlaybackState} from '../../store/selectors';
import {commonStyles} from '../../styles/common';
import {colors, spacing} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {formatCount, formatDuration, joinDetails} from '../../utils/format';
import {FILE_ACTIONS} from './fileActions';
import type {FileAction} from './fileActions';

const SOURCE_LABELS = {downloaded: 'Downloaded', imported: 'Imported'};
const ACCESSIBILITY_ACTIONS = FILE_ACTIONS.map(({name, label}) => ({name, label}));

interface Props {
  file: SubtitleFile;
  onAction: (action: FileAction) => void;
}

export function FileCard({file, onAction}: Props) {
  const progress = getWatchProgress(
    file,
    useStoreData(data => findPlaybackState(data, file.id)),
  );
  const title = formatFullTitle(file);
  const origin = joinDetails(formatLanguage(file), SOURCE_LABELS[file.source]);
  const length = joinDetails(formatCount(file.cueCount, 'cue'), formatDuration(file.durationMs));
  const progressText = progress ? `, ${formatDuration(progress.remainingMs)} left` : '';

  return (
    <View style={[commonStyles.card, styles.card]}>
      <Touchable
        label={`${title}, ${origin}, ${length}${progressText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) => {
          const action = FILE_ACTIONS.find(({name}) => name === nativeEvent.actionName);
          if (action) onAction(action.name);
        }}
        onPress={() => onAction('play')}
        style={[commonStyles.fill, commonStyles.row, styles.content]}>
        <CoverTile title={file.title} />
        <View style={[commonStyles.fill, styles.texts]}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {origin}
          </Text>
          <Text variant="caption" color="tertiary">
            {length}
          </Text>
          {progress && (
            <View style={styles.progress}>
              <ProgressBar fraction={progress.fraction} />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        label={`More actions for ${title}`}
        icon="menu"
        variant="plain"
        iconSize={18}
        color="secondary"
        onPress={() => onAction('menu')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.opaqueCard,
  },
  content: {gap: spacing.md, padding: spacing.md, paddingRight: 0},
  texts: {gap: 2},
  progress: {marginTop: spacing.xs},
});
