import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors, radii, spacing} from '../styles/theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function Badge({label, isSuccess}: {label: string; isSuccess?: boolean}) {
  return (
    <View style={[commonStyles.row, styles.badge, isSuccess && styles.success]}>
      {isSuccess && <Icon name="successFilled" size={13} color="success" />}
      <Text
        variant="captionStrong"
        color={isSuccess ? 'success' : 'secondary'}
        style={commonStyles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  success: {backgroundColor: colors.successSurface},
});
