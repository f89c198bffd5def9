import { linesOf, plannedMinutes, type PlanLine } from '@gainline/shared/schedule/plan';
import type { Block } from '@gainline/shared/schedule/session';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { colors, shadows } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { haptic } from '@/lib/haptics';

interface LineActions {
  onOpen: (line: PlanLine) => void;
  onAddDrill: (block: Block) => void;
}

interface Props extends LineActions {
  blocks: readonly Block[];
  onMove: (from: number, to: number) => void;
  header: ReactElement;
  footer: ReactElement;
}

type KeyedLine = PlanLine & { key: string };

const quickSettle = { mass: 0.2, stiffness: 400, damping: 20, overshootClamping: true };

/** Blocks and drills as one flat list, since draggable lists cannot be nested in a browser. */
export function PlanList({ blocks, onMove, header, footer, ...actions }: Props): ReactElement {
  // The list forgets a drag only when the keys in its data change, so every drop makes new ones.
  const [drops, setDrops] = useState(0);
  const lines = linesOf(blocks).map((line) => ({ ...line, key: `${drops}:${line.id}` }));

  const list = {
    data: lines,
    initialNumToRender: lines.length,
    animationConfig: quickSettle,
    keyExtractor: ({ key }: KeyedLine) => key,
    renderItem: (params: RenderItemParams<KeyedLine>) => <Line {...params} {...actions} />,
    onDragBegin: () => haptic('select'),
    onDragEnd: ({ from, to }: { from: number; to: number }) => {
      setDrops(drops + 1);
      if (from !== to) onMove(from, to);
    },
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      {Platform.OS === 'web' ? (
        // In a browser the list mismeasures its rows once it has scrolled, so the page scrolls.
        <ScrollView contentContainerStyle={styles.page}>
          {header}
          <DraggableFlatList {...list} />
          {footer}
        </ScrollView>
      ) : (
        <DraggableFlatList
          {...list}
          activationDistance={space.ms}
          containerStyle={styles.fill}
          contentContainerStyle={styles.page}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      )}
    </GestureHandlerRootView>
  );
}

function Line({
  item: line,
  drag,
  isActive,
  onOpen,
  onAddDrill,
}: RenderItemParams<PlanLine> & LineActions): ReactElement {
  const { block, drill } = line;
  const { name } = drill ?? block;
  const minutes = `${drill?.minutes ?? plannedMinutes([block])} min`;
  const closesCard = drill === block.drills.at(-1);
  const caption = drill
    ? dotted(drill.equipment, drill.points.split('\n')[0])
    : block.drills.length > 0
      ? minutes
      : 'No drills yet';

  return (
    <View style={!drill && styles.aboveBlock}>
      <View
        style={[
          styles.line,
          !drill && styles.opens,
          closesCard && styles.closes,
          isActive && styles.lifted,
        ]}
      >
        {/* The line's own sheet has "Move up" and "Move down" for those who cannot drag. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID={`drag-${name}`}
          onPressIn={drag}
          style={[styles.handle, Platform.OS === 'web' && grabbable]}
        >
          <Icon name="reorder-three" size={24} color="muted" />
        </Pressable>
        <Touchable
          aria-label={`Edit ${drill ? 'drill' : 'block'} ${name}, ${minutes}`}
          onPress={() => onOpen(line)}
          style={styles.words}
        >
          <VStack grow gap="xxs">
            <Text variant={drill ? 'strong' : 'value'}>{name}</Text>
            {caption ? (
              <Text variant="caption" numberOfLines={2}>
                {caption}
              </Text>
            ) : null}
          </VStack>
          {drill && (
            <>
              <Text variant="value" color="secondary">
                {minutes}
              </Text>
              <Icon name="chevron-forward" size={18} color="muted" />
            </>
          )}
        </Touchable>
        {!drill && (
          <Button
            size="small"
            variant="link"
            icon="add"
            label="Add drill"
            spokenLabel={`Add drill to ${name}`}
            onPress={() => onAddDrill(block)}
          />
        )}
      </View>
    </View>
  );
}

const grabbable = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { padding: space.md },
  aboveBlock: { paddingTop: space.ms },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  opens: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.quiet,
  },
  closes: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  lifted: { backgroundColor: colors.brandTint, boxShadow: shadows.floating },
  handle: {
    width: target.regular,
    height: target.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.large,
    paddingVertical: space.sm,
  },
});
