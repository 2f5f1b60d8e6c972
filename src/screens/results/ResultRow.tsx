import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {CoverTile} from '../../components/CoverTile';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatResultSummary, getResultTags} from '../../domain/search/resultLabels';
import {useStoreData} from '../../hooks/useStoreData';
import {findDownloadedFile} from '../../store/selectors';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import type {SearchResult} from '../../types/catalog';
import {formatCompactNumber, formatCount} from '../../utils/format';

interface Props {
  result: SearchResult;
  onOpen: (remoteId: string) => void;
}

export const ResultRow = memo(function ResultRow({result, onOpen}: Props) {
  const {remoteId, title, releaseName, downloadCount} = result;
  const isDownloaded = useStoreData(data => findDownloadedFile(data, remoteId) !== undefined);
  const summary = formatResultSummary(result);
  const tags = getResultTags(result);
  const label = [
    title,
    summary,
    releaseName,
    formatCount(downloadCount, 'download'),
    ...tags,
    isDownloaded && 'Downloaded',
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(remoteId)}
      style={[commonStyles.column, commonStyles.card, styles.row]}>
      <CoverTile title={title} />
      <View style={[commonStyles.fill, styles.texts]}>
        <View style={[commonStyles.row, styles.titleRow]}>
          <Text variant="subtitle" numberOfLines={2} style={commonStyles.fill}>
            {title}
          </Text>
          <Icon name="download" size={14} color="secondary" />
          <Text variant="time" color="secondary">
            {formatCompactNumber(downloadCount)}
          </Text>
        </View>
        <Text variant="detail" color="secondary">
          {summary}
        </Text>
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {releaseName}
        </Text>
        {(isDownloaded || tags.length > 0) && (
          <View style={styles.badges}>
            {isDownloaded && <Badge label="Downloaded" isSuccess />}
            {tags.map(tag => (
              <Badge key={tag} label={tag} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  texts: {gap: 2},
  titleRow: {gap: spacing.xs},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs},
});
