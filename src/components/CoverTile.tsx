import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {getCoverTint} from '../styles/coverTint';
import {radii} from '../styles/theme';
import {Gradient} from './Gradient';
import {Text} from './Text';

export const COVER_SIZE = {width: 56, height: 76};

/** Stands in for a poster: the first two letters of `title` on its tint. */
export function CoverTile({title}: {title: string}) {
  const [firstLetter = '', secondLetter = ''] = [...title.replace(/^(?:the|an?) |\s/gi, '')];
  return (
    <View aria-hidden style={[commonStyles.centered, styles.tile]}>
      <Gradient colors={getCoverTint(title)} direction="diagonal" />
      <View style={[commonStyles.decoration, commonStyles.outline, styles.outline]} />
      <Text variant="headline" color="tertiary" allowFontScaling={false} numberOfLines={1}>
        {firstLetter.toUpperCase() + secondLetter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {...COVER_SIZE, borderRadius: radii.cover, overflow: 'hidden'},
  outline: {borderRadius: radii.cover},
});
