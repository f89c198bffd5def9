import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { createContext, use, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { colors, shadows } from '@/constants/colors';
import { opacity, radius, space } from '@/constants/metrics';
import { useGestureClaim } from '@/lib/gesture-claim';
import { haptic } from '@/lib/haptics';
import { DayDrag, type Point } from './day-drag';
import { dayText } from './event-wording';

const LONG_PRESS_MS = 350;
const GHOST = { width: 160, rise: 84 };

interface Board {
  drag: DayDrag;
  reveal: NonNullable<ViewProps['onLayout']>;
  lift: (event: CalendarEvent, source: View | null, at: Point) => void;
  drop: (event: CalendarEvent, completed: boolean) => void;
}

const BoardContext = createContext<Board | undefined>(undefined);
const HoveredDay = createContext<string | undefined>(undefined);

interface Props {
  onDrop: (event: CalendarEvent, day: string) => void;
  children: ReactNode;
}

/** A scrolling page on which a long press lifts a `Movable`, to be dropped on any `DropDay`. */
export function DayBoard({ onDrop, children }: Props): ReactElement {
  const board = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const claimGesture = useGestureClaim(board);
  const [lifted, setLifted] = useState<CalendarEvent>();
  const [hovered, setHovered] = useState<string>();
  const [width, setWidth] = useState(0);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const [drag] = useState(
    () =>
      new DayDrag((at, day) => {
        finger.set(at);
        setHovered(day);
      }),
  );
  useEffect(() => () => void drag.release(), [drag]);

  const ghostPlace = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const translateX = Math.max(0, Math.min(x - GHOST.width / 2, width - GHOST.width));
    return { transform: [{ translateX }, { translateY: Math.max(0, y - GHOST.rise) }] };
  });

  const hasRevealed = useRef(false);
  const fold = useWindowDimensions().height / 2;
  const reveal: Board['reveal'] = ({ nativeEvent: { layout } }) => {
    if (hasRevealed.current) return;
    hasRevealed.current = true;
    if (layout.y > fold) scroller.current?.scrollTo({ y: layout.y, animated: false });
  };

  const lift: Board['lift'] = (event, source, at) => {
    if (!source || !board.current || !scroller.current) return;
    claimGesture();
    haptic('impact');
    setLifted(event);
    void drag.lift({ source, board: board.current, scroller: scroller.current }, at);
  };
  const drop: Board['drop'] = (event, completed) => {
    const day = drag.release();
    setLifted(undefined);
    setHovered(undefined);
    if (completed && day) onDrop(event, day);
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View
        ref={board}
        style={styles.fill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <ScrollView
          ref={scroller}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => drag.scrolledTo(nativeEvent.contentOffset.y)}
          contentContainerStyle={styles.page}
        >
          <BoardContext value={{ drag, reveal, lift, drop }}>
            <HoveredDay value={hovered}>{children}</HoveredDay>
          </BoardContext>
        </ScrollView>
        {lifted && hovered && (
          <Animated.View style={[styles.ghost, ghostPlace]}>
            <Text variant="label" color="inverse" numberOfLines={1}>
              {lifted.title}
            </Text>
            <Text variant="value" color="inverse">
              {dayText(hovered)}
            </Text>
          </Animated.View>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

/** The `onLayout` of the row that a long page opens at. */
export function useReveal(): ViewProps['onLayout'] {
  return use(BoardContext)?.reveal;
}

export function DropDay({ day, style, ...rest }: ViewProps & { day: string }): ReactElement {
  const drag = use(BoardContext)?.drag;
  const isHovered = use(HoveredDay) === day;
  const view = useRef<View>(null);
  useEffect(() => (view.current ? drag?.placeDay(day, view.current) : undefined), [drag, day]);
  return (
    <View
      testID={`day-${day}`}
      {...rest}
      ref={view}
      collapsable={false}
      style={[style, isHovered && styles.hovered]}
    />
  );
}

interface MovableProps {
  event: CalendarEvent;
  children: ReactNode;
}

export function Movable({ event, children }: MovableProps): ReactElement {
  const board = use(BoardContext);
  const [view, setView] = useState<View | null>(null);
  const [isLifted, setLifted] = useState(false);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      setLifted(true);
      board?.lift(event, view, { x, y });
    })
    .onChange(({ changeX, changeY }) => board?.drag.moveBy({ x: changeX, y: changeY }))
    .onEnd((_, completed) => {
      setLifted(false);
      board?.drop(event, completed);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View ref={setView} collapsable={false} style={isLifted && styles.lifted}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  lifted: { opacity: opacity.disabled },
  hovered: { backgroundColor: colors.brandTint, boxShadow: `inset 0 0 0 2px ${colors.brand}` },
  ghost: {
    position: 'absolute',
    alignItems: 'center',
    width: GHOST.width,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.brandDeep,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
