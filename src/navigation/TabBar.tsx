import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {Gradient} from '../components/Gradient';
import {Icon} from '../components/Icon';
import type {IconName} from '../components/Icon';
import {ControlText} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTabBarMetrics} from '../components/useTabBarMetrics';
import {commonStyles} from '../styles/common';
import {colors, radii, spacing} from '../styles/theme';
import type {TabParamList} from '../types/navigation';

const ICONS: Record<keyof TabParamList, {inactive: IconName; active: IconName}> = {
  Search: {inactive: 'search', active: 'searchFilled'},
  Library: {inactive: 'library', active: 'libraryFilled'},
  Settings: {inactive: 'settings', active: 'settingsFilled'},
};

export function TabBar({state, navigation}: BottomTabBarProps) {
  const {height, bottom, isShort} = useTabBarMetrics();
  return (
    <View style={[styles.dock, {paddingBottom: bottom}]}>
      <Gradient
        colors={[colors.background, colors.background, colors.background]}
        opacities={[0, 0.8, 1]}
        direction="vertical"
      />
      <View
        role="tablist"
        style={[commonStyles.outline, styles.bar, isShort && styles.shortBar, {height}]}>
        {state.routes.map(({key, name}, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'primary' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[
                commonStyles.centered,
                styles.tab,
                isShort && styles.shortTab,
                isActive && styles.active,
              ]}>
              <Icon
                name={ICONS[name as keyof TabParamList][isActive ? 'active' : 'inactive']}
                size={22}
                color={color}
              />
              <ControlText variant={isActive ? 'captionStrong' : 'caption'} color={color}>
                {name}
              </ControlText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 310,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.sheet,
  },
  shortBar: {maxWidth: 340, padding: spacing.xs},
  tab: {flex: 1, gap: 2, borderRadius: radii.pill},
  shortTab: {flexDirection: 'row', gap: 6},
  active: {backgroundColor: colors.control},
});
