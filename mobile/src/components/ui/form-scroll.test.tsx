import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FormScroll } from './form-scroll';

/** A form 800 high that is scrolled down by 100. It gives what the keyboard then does to it. */
function openKeyboardOn(field: { top: number; height: number; isInSheet?: boolean }) {
  render(<FormScroll />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const resize = (height: number) =>
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  scroller.props.innerViewRef.current = {};
  scroller.instance.scrollTo.mockClear();
  resize(800);
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 100 } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, report) => report(0, field.top, 300, field.height),
  });
  if (!field.isInSheet) fireEvent(scroller, 'focus', { stopPropagation() {} });
  resize(450);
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
