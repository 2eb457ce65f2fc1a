import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

const getText = node => (typeof node === 'string' ? node : node.children.map(getText).join(' '));

const isControl = node => node.type === 'TextInput' || node.props.onClick || node.props.onPress;

const describeControl = node => ({
  role:
    node.props.role ??
    node.props.accessibilityRole ??
    (node.type === 'TextInput' ? 'textbox' : undefined),
  name: node.props['aria-label'] ?? node.props.accessibilityLabel ?? getText(node).trim(),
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
      !name ||
      controls.findIndex(other => other.role === role && other.name === name) < index,
  );
};
