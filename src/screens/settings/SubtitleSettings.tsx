import {useState} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {FontSizeSlider} from '../../components/FontSizeSlider';
import {Gradient} from '../../components/Gradient';
import {ListGroup} from '../../components/ListGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SubtitleText} from '../../components/SubtitleText';
import {Text} from '../../components/Text';
import {useStoreData} from '../../hooks/useStoreData';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {commonStyles} from '../../styles/common';
import {gradients, radii, spacing} from '../../styles/theme';
import {SwitchRow} from './SwitchRow';

const TEXT_COLORS = {white: 'White', yellow: 'Yellow'};
const BACKGROUNDS = {none: 'None', shadow: 'Shadow', box: 'Box'};

function ControlRow({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <View style={[commonStyles.row, styles.row]}>
      <Text>{label}</Text>
      {children}
    </View>
  );
}

export function SubtitleSettings() {
  const {defaultFontSizePt, textColor, background, keepAwake} = useStoreData(data => data.settings);
  const updateSettings = useUpdateSettings();
  // The size under the viewer's finger, which is saved only on release.
  const [draftFontSizePt, setDraftFontSizePt] = useState<number | null>(null);
  const fontSizePt = draftFontSizePt ?? defaultFontSizePt;

  async function saveFontSize(value: number): Promise<void> {
    await updateSettings({defaultFontSizePt: value});
    setDraftFontSizePt(null);
  }

  return (
    <>
      <View style={[commonStyles.centered, styles.preview]}>
        <Gradient colors={gradients.filmStill} direction="diagonal" />
        <SubtitleText
          cueText="This is how it looks."
          fontSizePt={fontSizePt}
          textColor={textColor}
          background={background}
        />
      </View>
      <SectionTitle>Subtitles</SectionTitle>
      <ListGroup>
        <ControlRow label="Font size">
          <View style={[commonStyles.row, styles.fontSize]}>
            <FontSizeSlider
              value={fontSizePt}
              onChange={setDraftFontSizePt}
              onGestureEnd={saveFontSize}
            />
            <Text variant="time" color="secondary">
              {fontSizePt} pt
            </Text>
          </View>
        </ControlRow>
        <ControlRow label="Text color">
          <View>
            <SegmentedControl
              label="Text color"
              options={TEXT_COLORS}
              value={textColor}
              onChange={value => updateSettings({textColor: value})}
            />
          </View>
        </ControlRow>
        <ControlRow label="Background">
          <View>
            <SegmentedControl
              label="Background"
              options={BACKGROUNDS}
              value={background}
              onChange={value => updateSettings({background: value})}
            />
          </View>
        </ControlRow>
        <SwitchRow
          title="Keep screen awake while playing"
          isOn={keepAwake}
          onChange={value => updateSettings({keepAwake: value})}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines at the largest size fit, so the slider below stays still under the finger.
  preview: {
    minHeight: 136,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  fontSize: {flexGrow: 1, flexBasis: 160, marginLeft: spacing.sm},
});
