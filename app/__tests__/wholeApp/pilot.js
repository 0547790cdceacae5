import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { ScrollView } from 'react-native';
import { navigationRef } from '@navigators/routing';
import { nativeFaults } from './nativeFaults';

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } }, persist() {} };

export const faults = new Set();
export const visited = new Set();
const laidOut = new WeakSet();

/** Nothing measures views in Jest, and charts wait for their width. Says whether any did. */
function layOut() {
  const waiting = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout && !laidOut.has(node)
  );
  waiting.forEach((node) => laidOut.add(node));
  if (waiting.length > 0) act(() => waiting.forEach((node) => void node.props.onLayout(LAYOUT)));
  return waiting.length > 0;
}

/** Waits for something to show, then checks all that is mounted. */
export async function find(query) {
  let grew;
  const found = await waitFor(
    () => {
      grew = layOut();
      return query();
    },
    {
      timeout: 30_000,
      onTimeout: (error) => new Error(`${error.message.split('\n')[0]}\nOn screen: ${onScreen()}`),
    }
  );
  if (grew) layOut();
  const name = navigationRef.getCurrentRoute()?.name;
  visited.add(name);
  nativeFaults(screen.toJSON()).forEach((fault) => faults.add(fault));
  return found;
}

const onScreen = () =>
  screen
    .queryAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
    .join(' | ');

export const see = (text) => find(() => screen.getAllByText(text));
export const seeId = (testID) => find(() => screen.getAllByTestId(testID));

/** A sheet is drawn last, so the last match is the one in front. */
export async function press(name, role = 'button') {
  fireEvent.press(await find(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)));
}

/** A list draws only what is near its offset, once it knows its size. */
export async function swipe(testID, x) {
  const [list] = await find(() =>
    within(screen.getAllByTestId(testID).at(-1)).UNSAFE_getAllByType(ScrollView)
  );
  const { layout } = LAYOUT.nativeEvent;
  const contentSize = { width: x + 2 * layout.width, height: layout.height };
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x, y: 0 }, contentSize, layoutMeasurement: layout },
  });
}

/** A page that is a list draws the rest of its rows once it knows its size. */
export async function drawRest(testID) {
  const list = (await seeId(testID)).at(-1);
  fireEvent(list, 'layout', LAYOUT);
  fireEvent(list, 'contentSizeChange', 360, 3000);
}

export async function flip(name) {
  fireEvent(await find(() => screen.getByLabelText(name)), 'valueChange', true);
}

export async function fillIn(values, group) {
  for (const [label, text] of Object.entries(values)) {
    const field = await find(() => {
      const scope = group ? within(screen.getByLabelText(group)) : screen;
      const match = scope.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
      if (!match) throw new Error(`No field is labelled ${label}`);
      return match;
    });
    fireEvent.changeText(field, text);
  }
}

export const back = () => press('Back');
export const openTab = (name) => press(name, 'tab');
