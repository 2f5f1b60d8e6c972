import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {OptionRow} from '../../components/ListRow';
import {NoMatchText} from '../../components/NoMatchText';
import {Text} from '../../components/Text';
import {groupSecondaryCandidates} from '../../domain/library/relatedFiles';
import {formatFullTitle, formatLanguage} from '../../domain/library/titleLabels';
import {clampOffset} from '../../domain/playback/transport';
import {useStoreData} from '../../hooks/useStoreData';
import {findFile} from '../../store/selectors';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {joinDetails} from '../../utils/format';
import {OffsetControl} from './OffsetControl';
import {useSession, useSessionState} from './SessionContext';

export function SecondaryPage({file}: {file: SubtitleFile}) {
  const session = useSession();
  const files = useStoreData(data => data.files);
  const {secondaryFileId, secondaryOffsetMs} = useSessionState(state => state.preferences);
  const selectedFile = useStoreData(data => findFile(data, secondaryFileId)) ?? null;
  const {suggestedFiles, remainingFiles} = useMemo(
    () => groupSecondaryCandidates(file, files),
    [file, files],
  );
  if (files.length === 1) {
    return (
      <NoMatchText>
        Download or import a subtitle in another language, and it will appear here.
      </NoMatchText>
    );
  }

  function renderOption(candidate: SubtitleFile | null) {
    const isSelected = candidate === selectedFile;
    return (
      <View style={[commonStyles.card, styles.option]}>
        <OptionRow
          title={candidate ? formatFullTitle(candidate) : 'Off'}
          description={
            candidate
              ? joinDetails(
                  formatLanguage(candidate),
                  suggestedFiles.includes(candidate) && 'Same title',
                )
              : undefined
          }
          isSelected={isSelected}
          onPress={() =>
            !isSelected &&
            session.setPreferences({secondaryFileId: candidate?.id ?? null, secondaryOffsetMs: 0})
          }
        />
        {isSelected && candidate && (
          <View style={[commonStyles.row, styles.timing]}>
            <Text variant="detail" color="secondary" style={commonStyles.fill}>
              Timing
            </Text>
            <OffsetControl
              subject="second subtitle"
              offsetMs={secondaryOffsetMs}
              onChange={offsetMs =>
                session.setPreferences({secondaryOffsetMs: clampOffset(offsetMs)})
              }
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={[...suggestedFiles, ...remainingFiles]}
      keyExtractor={candidate => candidate.id}
      ListHeaderComponent={renderOption(null)}
      renderItem={({item}) => renderOption(item)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  option: {marginBottom: spacing.sm},
  timing: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
