import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FormScroll } from './form-scroll';

interface Field {
  top: number;
  height: number;
  isInSheet?: boolean;
  /** From the field's top. */
  tappedAt?: number;
  /** How much typing then makes it grow. */
  growsBy?: number;
}

/** A form 800 high that is scrolled down by 100. It gives what the keyboard then does to it. */
function openKeyboardOn(field: Field) {
  render(<FormScroll />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const resize = (height: number) =>
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  scroller.props.innerViewRef.current = {};
  scroller.instance.scrollTo.mockClear();
  resize(800);
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 100 } } });
  const input = { measureLayout: (_content, report) => report(0, field.top, 300, field.height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  if (field.tappedAt)
    fireEvent(scroller, 'touchEnd', { target: input, nativeEvent: { locationY: field.tappedAt } });
  if (!field.isInSheet) fireEvent(scroller, 'focus', { stopPropagation() {} });
  resize(450);
  if (field.growsBy) {
    field.height += field.growsBy;
    fireEvent(scroller, 'contentSizeChange');
  }
  return scroller.instance.scrollTo.mock.calls;
}

afterEach(() => jest.mocked(TextInput.State.currentlyFocusedInput).mockRestore());

test('a field that the keyboard would cover is scrolled into view', () => {
  expect(openKeyboardOn({ top: 700, height: 104 })).toEqual([[{ y: 386 }]]);
});

test('the form stays put for a field that is in view, far away or on a sheet', () => {
  expect(openKeyboardOn({ top: 200, height: 104 })).toEqual([]);
  expect(openKeyboardOn({ top: 2000, height: 104 })).toEqual([]);
  expect(openKeyboardOn({ top: 700, height: 104, isInSheet: true })).toEqual([]);
});

test('in a field too tall to show whole, the form follows the line that was tapped', () => {
  const comment = { top: 150, height: 700, growsBy: 24 };
  expect(openKeyboardOn({ ...comment, tappedAt: 20 })).toEqual([]);
  expect(openKeyboardOn({ ...comment, tappedAt: 500 })).toEqual([[{ y: 232 }], [{ y: 256 }]]);
});
