import {StyleSheet, View} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {InfoRow, NavigationRow} from '../../components/ListRow';
import {Slider} from '../../components/Slider';
import {formatLanguage} from '../../domain/library/titleLabels';
import {findNearestPreset} from '../../domain/playback/playbackRates';
import {getScriptName} from '../../domain/srt/encodings';
import {useStoreData} from '../../hooks/useStoreData';
import {findFile} from '../../store/selectors';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import {MAX_DIM_LEVEL} from '../../types/limits';
import type {SubtitleFile} from '../../types/records';
import {FontSizeControl} from './FontSizeControl';
import {PrimaryOffsetControl} from './OffsetControl';
import {useSession, useSessionState} from './SessionContext';

export type PageName = 'options' | 'speed' | 'secondary' | 'encoding';

function DimCard() {
  const session = useSession();
  const percent = useSessionState(state => Math.round(state.preferences.dimLevel * 100));
  return (
    <View style={commonStyles.card}>
      <InfoRow
        icon="moon"
        title="Dim for the cinema"
        value={percent === 0 ? 'Off' : `${percent}%`}
      />
      <View style={styles.dimSlider}>
        <Slider
          label="Dim for the cinema"
          value={percent}
          valueText={`${percent}%`}
          minimum={0}
          maximum={MAX_DIM_LEVEL * 100}
          step={5}
          accessibilityStep={10}
          onChange={value => session.setPreferences({dimLevel: value / 100})}
        />
      </View>
    </View>
  );
}

interface Props {
  file: SubtitleFile;
  hasAdjustments: boolean;
  onOpenPage: (page: PageName) => void;
  onShare: () => void;
}

export function OptionsPage({file, hasAdjustments, onOpenPage, onShare}: Props) {
  const playbackRate = useSessionState(state => state.playback.transport.playbackRate);
  const secondaryFileId = useSessionState(state => state.preferences.secondaryFileId);
  const secondaryFile = useStoreData(data => findFile(data, secondaryFileId));
  return (
    <>
      {hasAdjustments && (
        <View style={commonStyles.row}>
          <PrimaryOffsetControl />
          <FontSizeControl />
        </View>
      )}
      <ListGroup>
        <NavigationRow
          icon="speed"
          title="Speed"
          description="For lines that drift over time"
          value={findNearestPreset(playbackRate).name}
          onPress={() => onOpenPage('speed')}
        />
        <NavigationRow
          icon="globe"
          title="Second subtitle"
          description="Show two languages at once"
          value={secondaryFile ? formatLanguage(secondaryFile) : 'Off'}
          onPress={() => onOpenPage('secondary')}
        />
        <NavigationRow
          icon="encoding"
          title="Text encoding"
          description="For letters that look wrong"
          value={getScriptName(file.encoding)}
          onPress={() => onOpenPage('encoding')}
        />
        <NavigationRow
          icon="share"
          title="Share synced copy"
          description="With your timing built in"
          onPress={onShare}
        />
      </ListGroup>
      <DimCard />
    </>
  );
}

const styles = StyleSheet.create({
  dimSlider: {
    flexDirection: 'row',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
