import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useServices } from '@/services/useServices';
import { INDICATOR_SPRING } from '@/themes/tokens';

import { Touchable } from './Touchable';

export interface TabOption<Value extends string> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface SlidingTabsProps<Value extends string, Option> {
  options: readonly Option[];
  value: Value;
  onChange: (value: Value) => void;
  renderTab: (option: Option, isSelected: boolean) => ReactNode;
  tabStyle: StyleProp<ViewStyle>;
  indicatorStyle: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

/** iOS has no trait for the tab role, so VoiceOver reads this after the label. */
function describeTabPosition(index: number, tabCount: number): string | undefined {
  return Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined;
}

/** A row of tabs with an indicator that slides behind the selected one. Callers supply the look. */
export function SlidingTabs<Value extends string, Option extends TabOption<Value>>({
  options,
  value,
  onChange,
  renderTab,
  tabStyle,
  indicatorStyle,
  style,
}: SlidingTabsProps<Value, Option>): ReactElement {
  const { haptics } = useServices();
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const selectedFrame = frames[value];

  function storeFrame(tabValue: Value, frame: LayoutRectangle): void {
    // A hidden screen measures zero, which would make the indicator slide in on return.
    if (frame.width > 0) setFrames((previousFrames) => ({ ...previousFrames, [tabValue]: frame }));
  }

  function selectTab(tabValue: Value): void {
    haptics.signalSelection();
    onChange(tabValue);
  }

  return (
    <View role="tablist" style={[styles.row, style]}>
      {selectedFrame && <Indicator frame={selectedFrame} style={indicatorStyle} />}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          aria-valuetext={describeTabPosition(index, options.length)}
          disabled={option.disabled}
          onPress={() => selectTab(option.value)}
          onLayout={(event) => storeFrame(option.value, event.nativeEvent.layout)}
          style={tabStyle}
        >
          {renderTab(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

interface IndicatorProps {
  frame: LayoutRectangle;
  style: StyleProp<ViewStyle>;
}

function Indicator({ frame: { x, y, width, height }, style }: IndicatorProps): ReactElement {
  const frameStyle = useAnimatedStyle(() => ({
    height,
    width: withSpring(width, INDICATOR_SPRING),
    transform: [
      { translateX: withSpring(x, INDICATOR_SPRING) },
      { translateY: withSpring(y, INDICATOR_SPRING) },
    ],
  }));
  return <Animated.View style={[styles.indicator, style, frameStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  indicator: { position: 'absolute', top: 0, left: 0 },
});
