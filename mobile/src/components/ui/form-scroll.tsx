import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/metrics';

/** Room for the hint or error under a field. */
const MARGIN = space.xl;

/** Where a tap put the caret. Typing leaves it as far from the field's bottom as it was. */
interface Tap {
  target: unknown;
  fromTop: number;
  fromBottom?: number;
}

/**
 * Keeps the field being typed in above the keyboard. iOS does not when the keyboard shortens a
 * scroll view, nor when a field of several lines grows.
 */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const ownField = useRef<unknown>(null);
  const lastTap = useRef<Tap>(null);
  const view = useRef({ top: 0, height: 0 });

  const revealField = (height: number) => {
    const { top, height: heightBefore } = view.current;
    view.current.height = height;
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || field !== ownField.current || !content.current) return;
    field.measureLayout(content.current, (_x, fieldTop, _width, fieldHeight) => {
      const wasInView = fieldTop < top + heightBefore;
      const tap = lastTap.current?.target === field ? lastTap.current : undefined;
      const belowCaret = tap ? (tap.fromBottom ?? fieldHeight - tap.fromTop) : 0;
      if (tap) tap.fromBottom = belowCaret;
      const fits = fieldHeight + MARGIN <= height;
      const y = fieldTop + fieldHeight - (fits ? 0 : belowCaret) + MARGIN - height;
      if (wasInView && y > top) scroller.current?.scrollTo({ y });
    });
  };

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onFocus={(event) => {
        // A sheet's field is no concern of the screen that holds the sheet.
        event.stopPropagation();
        ownField.current = TextInput.State.currentlyFocusedInput();
      }}
      onTouchEnd={({ target, nativeEvent }) => {
        lastTap.current = { target, fromTop: nativeEvent.locationY };
      }}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => revealField(nativeEvent.layout.height)}
      onContentSizeChange={() => revealField(view.current.height)}
    />
  );
}
