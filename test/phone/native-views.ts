import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Dimensions, StyleSheet } from 'react-native';

const NATIVE = 'node_modules/react-native';
const { default: STYLES } = jest.requireActual(
  `../../${NATIVE}/Libraries/Components/View/ReactNativeStyleAttributes`,
);
const ROLES = /enum class Role[^{]*\{([^}]*)/
  .exec(
    readFileSync(`${NATIVE}/ReactCommon/react/renderer/components/view/AccessibilityPrimitives.h`, 'utf8'),
  )![1]
  .toLowerCase()
  .match(/\w+/g)!;
const WEB_PROPS = ['href', 'dataSet', 'dangerouslySetInnerHTML', 'htmlFor'];
const KEYWORDS = {
  position: ['absolute', 'relative', 'static'],
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  cursor: ['auto', 'pointer'],
};
const WEB_VALUE = /^-?[\d.]+(px|r?em|[ds]?v[hw]|ch)$|\b(calc|var|env)\(|-content$/;

function faultsOf({ type, props }): string[] {
  const style = Object.entries(StyleSheet.flatten(props.style) ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  const range = props.accessibilityValue ?? {};
  const numbers = ['min', 'max', 'now'].map((part) => props[`aria-value${part}`] ?? range[part] ?? 0);
  return [
    /^[a-z]/.test(type) && 'is a browser element',
    props.role && !ROLES.includes(props.role) && `has the role ${props.role}`,
    ...WEB_PROPS.map((name) => name in props && `has ${name}`),
    ...style.map(
      ([name, value]) =>
        (!(name in STYLES) ||
          KEYWORDS[name]?.includes(value) === false ||
          WEB_VALUE.test(String(value)) ||
          /NaN|Infinity/.test(String(value))) &&
        `has the style ${name}: ${value}`,
    ),
    // Both of these throw in native code, where a browser shrugs.
    !numbers.every(Number.isInteger) && 'has a fraction as its accessibility value',
    /NaN|undefined|Infinity/.test(props.d ?? '') && `has the path ${props.d}`,
  ].flatMap((fault) => (fault ? [`${type} ${fault}`] : []));
}

/** What is mounted that only a browser accepts. Text outside a Text is refused by the renderer itself. */
export function webOnlyParts(): string[] {
  return [...new Set(screen.container.queryAll(() => true).flatMap(faultsOf))];
}

/** Jest's own window is as wide as a tablet, with text at twice its size. Call this before the app is installed. */
export function setPhoneWindow(fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
}

const laidOut = new WeakSet();

/** Jest has no layout, and drawings wait for theirs. Gives every view that asks the size of a phone's page. */
export async function layOut() {
  const layout = { x: 0, y: 0, width: 358, height: 520 };
  for (const view of screen.container.queryAll((each) => each.props.onLayout && !laidOut.has(each))) {
    laidOut.add(view);
    await fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  }
}
