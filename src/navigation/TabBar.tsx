import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { SlidingTabs } from '@/components/controls/SlidingTabs';
import { Icon, type IconSource } from '@/components/Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from '@/components/layout/useContentPadding';
import { Text } from '@/components/Text';
import { applyOpacity } from '@/themes/colors';
import { useLayout } from '@/themes/layout';
import { createThemedStyles, useTheme } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

/** The bar's width at which the four labels just fit at their normal size. */
const MIN_BAR_WIDTH = 304;
const MAX_LABEL_SCALE = 1.3;

interface TabBarProps extends BottomTabBarProps {
  icons: Record<string, IconSource>;
}

export function TabBar({ state, descriptors, navigation, icons }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const width = useLayout().contentWidth + 2 * SPACING.sm;
  const maxLabelScale = Math.min(MAX_LABEL_SCALE, width / MIN_BAR_WIDTH);
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;
  const options = state.routes.map(({ name }) => ({ value: name, label: name, icon: icons[name] }));

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The focused tab's list scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Animated.View style={[styles.container, { paddingBottom }, tabBarStyle]}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View style={[styles.bar, { width }]}>
        <SlidingTabs
          options={options}
          value={state.routeNames[state.index] ?? ''}
          onChange={selectTab}
          tabStyle={styles.tab}
          indicatorStyle={styles.indicator}
          renderTab={({ label, icon }, isSelected) => {
            const color = isSelected ? 'accent' : 'onSurfaceVariant';
            return (
              <>
                {icon && <Icon source={icon} color={color} />}
                <Text
                  variant={isSelected ? 'smallStrong' : 'small'}
                  color={color}
                  maxScale={maxLabelScale}
                >
                  {label}
                </Text>
              </>
            );
          }}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    top: -SPACING.lg,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  bar: {
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: { borderRadius: RADII.control, backgroundColor: colors.primaryContainer },
}));
