import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {Text} from '../../components/Text';
import {formatFrameRateNote} from '../../domain/search/resultLabels';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import type {SearchResult} from '../../types/catalog';
import {formatCompactNumber} from '../../utils/format';

interface Fact {
  name: string;
  value: string;
}

function FactTile({icon, name, value}: Fact & {icon: IconName}) {
  return (
    <View accessible style={[commonStyles.card, styles.tile]}>
      <Icon name={icon} size={18} color="secondary" />
      <Text variant="subtitle" maxFontSizeMultiplier={1.4} style={commonStyles.centeredText}>
        {value}
      </Text>
      <Text
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={1.4}
        style={commonStyles.centeredText}>
        {name}
      </Text>
    </View>
  );
}

function FactRow({name, value}: Fact) {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" color="secondary">
        {name}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function DetailFacts({result}: {result: SearchResult}) {
  const {rating, downloadCount, frameRate, fileName} = result;
  return (
    <View style={styles.facts}>
      <View style={styles.tiles}>
        <FactTile
          icon="starFilled"
          name="Uploader rating"
          value={rating?.toFixed(1) ?? 'Not rated'}
        />
        <FactTile icon="download" name="Downloads" value={formatCompactNumber(downloadCount)} />
        <FactTile icon="frameRate" name="Frame rate" value={String(frameRate ?? 'Unknown')} />
      </View>
      <ListGroup>
        <FactRow name="File name" value={fileName} />
        <FactRow name="Frame rate" value={formatFrameRateNote(frameRate)} />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {gap: spacing.sm},
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  row: {gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
