import {StyleSheet, View} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {InfoRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';

/** Fills the Search tab until the viewer has a history. */
export function FirstSteps() {
  return (
    <View style={[commonStyles.stack, styles.section]}>
      <Text role="heading" variant="subtitle">
        How it works
      </Text>
      <ListGroup>
        <InfoRow
          icon="search"
          title="Find a subtitle"
          description="For an episode, add its number: Dark S01E03."
        />
        <InfoRow
          icon="download"
          title="Keep it offline"
          description="Or import your own SRT file in the Library."
        />
        <InfoRow
          icon="lines"
          title="Follow along"
          description="Play the film on any screen, and tap a line as you hear it."
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.lg}});
