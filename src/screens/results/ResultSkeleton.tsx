import {StyleSheet, View} from 'react-native';
import {COVER_SIZE} from '../../components/CoverTile';
import {Skeleton, SkeletonShape} from '../../components/Skeleton';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';

export function ResultSkeleton({rowCount, label}: {rowCount: number; label: string}) {
  return (
    <Skeleton label={label}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={[commonStyles.column, commonStyles.card, styles.row]}>
          <SkeletonShape {...COVER_SIZE} />
          <View style={[commonStyles.fill, styles.lines]}>
            <SkeletonShape width="45%" height={14} />
            <SkeletonShape width="65%" height={10} />
            <SkeletonShape width="85%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
  lines: {gap: 10},
});
