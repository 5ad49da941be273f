import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, gradients } from '../config/colors';
import { radii, sizes } from '../config/layout';
import { useHomeBarInset } from '../hooks/useBottomInset';
import { useServices } from '../hooks/useServices';

export function buildTabOptions(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={24}
        color={focused ? 'text' : 'caption'}
      />
    ),
  };
}

export function CapsuleTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { haptics } = useServices();
  const bottom = useHomeBarInset();

  return (
    <>
      <LinearGradient
        colors={gradients.fadeToBackground}
        locations={[0, 0.5]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const badgeCount = Number(tabBarBadge ?? 0);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              aria-label={badgeCount > 0 ? `${title}, ${badgeCount} waiting` : title}
              onPress={() => {
                haptics.trigger('tap');
                navigation.navigate(route.name);
              }}
              style={styles.tab}
            >
              <View>
                {tabBarIcon?.({ focused: isFocused, color: colors.text, size: 24 })}
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
              <AppText
                variant="tab"
                color={isFocused ? 'text' : 'caption'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: '5%',
    right: '5%',
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.input,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: -4, left: 16 },
});
