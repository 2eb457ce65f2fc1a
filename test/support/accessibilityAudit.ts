import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

const getSpokenText = node => {
  if (typeof node === 'string') {
    return node;
  }
  return node.props['aria-hidden'] ? '' : node.children.map(getSpokenText).join(' ');
};

const isControl = ({type, props}) =>
  ['TextInput', 'RCTSwitch'].includes(type) || props.onClick || props.onPress;

const describeControl = node => ({
  role:
    node.props.role ??
    node.props.accessibilityRole ??
    (node.type === 'TextInput' ? 'textbox' : undefined),
  name: (node.props['aria-label'] ?? node.props.accessibilityLabel ?? getSpokenText(node)).trim(),
});

/** Lists the reachable controls that have no role, no name, or the role and name of another. */
export const findAccessibilityViolations = () => {
  const controls = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && isControl(node) && !isHiddenFromAccessibility(node),
  ).map(describeControl);
  if (controls.length === 0) {
    return ['The screen has no reachable control'];
  }
  return controls.filter(
    ({role, name}, index) =>
      !role ||
      role === 'none' ||
      !name ||
      controls.findIndex(other => other.role === role && other.name === name) < index,
  );
};
