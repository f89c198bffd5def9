// `fireEvent.press` sends no touch, and a Touchable reads where and when the finger lifted.
import { fireEvent } from '@testing-library/react-native';

let timestamp = 0;

function pressAfter(pauseMs, element, pageX = 100) {
  timestamp += pauseMs;
  fireEvent(element, 'press', { nativeEvent: { pageX, pageY: 100, timestamp } });
}

/** An unhurried press, which always counts. Every test's `fireEvent.press` is this one. */
fireEvent.press = (element) => pressAfter(1000, element);

/** The second half of a double tap: the spot of the last press, and whatever lies there now. */
export const pressAgain = (element) => pressAfter(150, element);

/** A press just as quick, `offset` points from the spot of an unhurried one. */
export const pressBeside = (element, offset) => pressAfter(150, element, 100 + offset);
