import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/metrics';

/** Room for the hint or error under a field. */
const MARGIN = space.xl;

/**
 * Keeps the field being typed in above the keyboard. iOS does not when the keyboard shortens a
 * scroll view, nor when a field of several lines grows.
 */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const ownField = useRef<unknown>(null);
  const view = useRef({ top: 0, height: 0 });

  const revealField = (height: number) => {
    const { top, height: heightBefore } = view.current;
    view.current.height = height;
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || field !== ownField.current || !content.current) return;
    field.measureLayout(content.current, (_x, fieldTop, _width, fieldHeight) => {
      const wasInView = fieldTop < top + heightBefore;
      const y = fieldTop + fieldHeight + MARGIN - height;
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
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => revealField(nativeEvent.layout.height)}
      onContentSizeChange={() => revealField(view.current.height)}
    />
  );
}
