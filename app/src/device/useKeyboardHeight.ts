import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells only once the keyboard has moved.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Zero while the keyboard is closed. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${TENSE}Show`, (event) =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
