import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Gradient} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {formatResultSummary, getResultTags} from '../../domain/search/resultLabels';
import {commonStyles} from '../../styles/common';
import {getCoverTint} from '../../styles/coverTint';
import {radii, sizes, spacing} from '../../styles/theme';
import type {SearchResult} from '../../types/catalog';

export const POSTER_SIZE = {width: 136, height: 196};
const LONG_TITLE_LENGTH = 48;

export function DetailHero({result}: {result: SearchResult}) {
  const isShortWindow = useIsShortWindow();
  const tags = getResultTags(result);
  return (
    <View style={[styles.hero, isShortWindow && styles.shortHero]}>
      <View style={[commonStyles.centered, styles.poster, isShortWindow && styles.shortPoster]}>
        <Gradient colors={getCoverTint(result.title)} direction="diagonal" />
        <View style={[commonStyles.decoration, commonStyles.outline, styles.posterOutline]} />
        <Icon name="filmFilled" size={isShortWindow ? 28 : 52} color="tertiary" />
      </View>
      <View style={[styles.texts, isShortWindow && commonStyles.shrink]}>
        <Text
          role="heading"
          variant={result.title.length > LONG_TITLE_LENGTH ? 'title' : 'headline'}
          style={commonStyles.centeredText}>
          {result.title}
        </Text>
        {result.episodeTitle !== null && (
          <Text style={commonStyles.centeredText}>{result.episodeTitle}</Text>
        )}
        <Text color="secondary" style={commonStyles.centeredText}>
          {formatResultSummary(result)}
        </Text>
        {tags.length > 0 && (
          <View style={[commonStyles.row, styles.tags]}>
            {tags.map(tag => (
              <Badge key={tag} label={tag} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs},
  shortHero: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.lg,
    paddingLeft: sizes.touchTarget + spacing.md,
  },
  poster: {...POSTER_SIZE, borderRadius: radii.cover, overflow: 'hidden'},
  shortPoster: {width: 64, height: 92},
  posterOutline: {borderRadius: radii.cover},
  texts: {maxWidth: '100%', gap: spacing.xs},
  tags: {flexWrap: 'wrap', justifyContent: 'center', marginTop: spacing.xs},
});
