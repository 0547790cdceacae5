import { StyleSheet } from 'react-native';

/** Only these turn `aria-*` into what the phone reads. A modal's label is for the browser alone. */
const READS_ARIA = ['View', 'Text', 'TextInput', 'Image', 'Modal'];
/** Their label names a set of elements, which a screen reader goes through one by one. */
const CONTAINERS = ['group', 'radiogroup', 'tablist', 'list', 'table'];

const isControl = ({ type, props }) =>
  type === 'TextInput' ||
  /Switch$/.test(type) ||
  (type === 'View' && props.accessible && props.onClick);

const wordsOf = (node) =>
  typeof node === 'string'
    ? node
    : (node.props['aria-label'] ??
      node.props.accessibilityLabel ??
      (node.children ?? []).map(wordsOf).join(' '));

const styleOf = (node) => StyleSheet.flatten(node.props?.style) ?? {};

/** Yoga takes the basis of a row's only flexible child as zero, if it both grows and shrinks. */
function neverWraps(node) {
  if (styleOf(node).flexWrap !== 'wrap' || !(node.children?.length > 1)) return false;
  const [only, ...others] = node.children
    .map(styleOf)
    .filter((style) => style.flex || style.flexGrow || style.flexShrink);
  return others.length === 0 && only?.flexGrow > 0 && only.flexShrink > 0;
}

function faultsOf(node, ancestors) {
  if (typeof node === 'string')
    return [!ancestors.some(({ type }) => type === 'Text') && 'a string outside Text'];
  const { type, props } = node;
  const inModal = ancestors.slice(ancestors.findLastIndex((each) => each.type === 'Modal') + 1);
  const scrollers = ancestors.filter((each) => each.type === 'RCTScrollView');
  return [
    !READS_ARIA.includes(type) &&
      Object.keys(props).some((name) => /^aria-(?!hidden)/.test(name)) &&
      'aria props that the phone ignores',
    type === 'View' &&
      props['aria-label'] &&
      !props.accessible &&
      !CONTAINERS.includes(props.role) &&
      'a label on a view that a screen reader cannot reach',
    isControl(node) && !props['aria-hidden'] && !wordsOf(node).trim() && 'a control with no name',
    isControl(node) &&
      inModal.some((each) => each.props.accessible) &&
      'a control that VoiceOver cannot reach inside its group',
    type === 'TextInput' &&
      scrollers.some((each) => each.props.keyboardShouldPersistTaps !== 'handled') &&
      'a field in a scroll view where the first tap only closes the keyboard',
    neverWraps(node) &&
      'a row that never wraps: give its child `maxWidth` in place of `flexShrink`',
    Object.values(styleOf(node)).some((value) => /NaN|Infinity/.test(value)) &&
      'a size that is not a number',
  ];
}

/** What a browser forgives and a phone does not, in a tree of native views. */
export function nativeFaults(tree) {
  const faults = [];
  let modals = 0;
  function visit(node, ancestors) {
    if (node.type === 'Modal' && !ancestors.some(({ type }) => type === 'Modal')) modals += 1;
    for (const fault of faultsOf(node, ancestors).filter(Boolean))
      faults.push(`${fault}: ${node.type ?? ''} ${wordsOf(node).slice(0, 60)}`);
    node.children?.forEach((child) => visit(child, [...ancestors, node]));
  }
  [tree ?? []].flat().forEach((root) => visit(root, []));
  return modals > 1 ? [...faults, 'two modals, of which iOS shows one'] : faults;
}
