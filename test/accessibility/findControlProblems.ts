import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const MIN_TARGET_SIZE = 44;

/** The accessibilityState field that each role must report. */
const REQUIRED_STATES: Record<string, string> = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

function isHost(element: ReactTestInstance) {
  return typeof element.type === 'string';
}

function isTextInput(element: ReactTestInstance) {
  return element.type === 'TextInput';
}

// Pressable gives its host view an onClick handler; Text keeps onPress.
function isControl(element: ReactTestInstance) {
  const { onClick, onPress } = element.props;
  return isHost(element) && Boolean(onClick || onPress || isTextInput(element));
}

function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  return (isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

function listHostChildren(element: ReactTestInstance): ReactTestInstance[] {
  return element.children
    .filter((child) => typeof child !== 'string')
    .flatMap((child) => (isHost(child) ? [child] : listHostChildren(child)));
}

function getStyle(element: ReactTestInstance) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** The test renderer has no layout, so this adds up styles, with every text on one line. */
function estimateMinHeight(element: ReactTestInstance): number {
  const style = getStyle(element);
  if (typeof style.height === 'number') return style.height;

  const childHeights = listHostChildren(element)
    .filter((child) => getStyle(child).position !== 'absolute')
    .map(estimateMinHeight);
  const childrenHeight =
    style.flexDirection === 'row'
      ? Math.max(0, ...childHeights)
      : childHeights.reduce((sum, height) => sum + height, 0);
  const padding = style.paddingVertical ?? style.padding ?? 0;
  const paddingHeight = (style.paddingTop ?? padding) + (style.paddingBottom ?? padding);
  return Math.max(style.minHeight ?? 0, (style.lineHeight ?? childrenHeight) + paddingHeight);
}

function isTargetTooSmall(control: ReactTestInstance) {
  const { hitSlop } = control.props;
  const getSlop = (side: string) =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop?.[side] ?? 0);
  const { width } = getStyle(control);
  return (
    estimateMinHeight(control) + getSlop('top') + getSlop('bottom') < MIN_TARGET_SIZE ||
    (typeof width === 'number' && width + getSlop('left') + getSlop('right') < MIN_TARGET_SIZE)
  );
}

function listProblems(control: ReactTestInstance) {
  const { props } = control;
  const role = props.role ?? props.accessibilityRole ?? (isTextInput(control) ? 'textbox' : '');
  const label = (props['aria-label'] ?? props.accessibilityLabel ?? '').trim();
  const requiredState = REQUIRED_STATES[role];
  const isStateMissing = requiredState && props.accessibilityState?.[requiredState] === undefined;

  return [
    role === '' && 'has no role',
    label === '' && 'has no label',
    isStateMissing && `has no ${requiredState} state`,
    hasAccessibleAncestor(control) && 'is inside another accessible element',
    isTargetTooSmall(control) && `is smaller than ${MIN_TARGET_SIZE} points`,
  ]
    .filter(Boolean)
    .map((problem) => `${role || 'control'} "${label}" ${problem}`);
}

/** Checks every control that a screen reader can currently reach. */
export function findControlProblems() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control))
    .flatMap(listProblems);
}
