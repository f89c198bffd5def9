import { Refusal } from '@gainline/shared/protocol/command';
import {
  linesOf,
  stepFrom,
  withBlock,
  withDrill,
  withLineMoved,
  without,
  type PlanLine,
} from '@gainline/shared/schedule/plan';
import {
  MOST_BLOCKS,
  MOST_DRILLS,
  TOO_MANY_BLOCKS,
  TOO_MANY_DRILLS,
  type Block,
} from '@gainline/shared/schedule/session';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/metrics';
import { BlockSheet, DrillSheet, type Placement } from './line-sheets';
import { PlanList } from './plan-list';

interface Props {
  blocks: Block[];
  onChange: (blocks: Block[]) => void;
  header: ReactElement;
  /** What follows the plan. */
  children: ReactNode;
}

/** The open sheet. `lineId` is the line being edited, or the block that gains a drill. */
type Editing = { kind: 'block' | 'drill'; isNew: boolean; lineId?: string };

export function PlanEditor({ blocks, onChange, header, children }: Props): ReactElement {
  const [editing, setEditing] = useState<Editing>();
  const lines = linesOf(blocks);
  const index = lines.findIndex(({ id }) => id === editing?.lineId);
  const line = lines[index];

  const close = () => setEditing(undefined);
  const finish = (changed: Block[]) => {
    if (JSON.stringify(changed) !== JSON.stringify(blocks)) onChange(changed);
    close();
  };
  const move = (from: number, to: number) => {
    try {
      onChange(withLineMoved(blocks, from, to));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      showToast(error.message, 'warning');
    }
  };
  const stepper = (step: -1 | 1) => {
    const to = stepFrom(blocks, index, step);
    return to === undefined ? undefined : () => move(index, to);
  };
  const addBlock = () =>
    blocks.length < MOST_BLOCKS
      ? setEditing({ kind: 'block', isNew: true })
      : showToast(TOO_MANY_BLOCKS, 'warning');
  const addDrill = ({ id, drills }: Block) =>
    drills.length < MOST_DRILLS
      ? setEditing({ kind: 'drill', isNew: true, lineId: id })
      : showToast(TOO_MANY_DRILLS, 'warning');

  const placement: Placement | undefined =
    line && !editing?.isNew
      ? {
          description: positionOf(line, blocks),
          onUp: stepper(-1),
          onDown: stepper(1),
          onRemove: () => finish(without(blocks, line.id)),
        }
      : undefined;

  return (
    <>
      <PlanList
        blocks={blocks}
        header={header}
        onMove={move}
        onAddDrill={addDrill}
        onOpen={({ id, drill }) =>
          setEditing({ kind: drill ? 'drill' : 'block', isNew: false, lineId: id })
        }
        footer={
          <VStack gap="ms" style={styles.footer}>
            {blocks.length === 0 && (
              <Text color="secondary" align="center">
                No blocks yet. A block groups drills, such as a warm-up or set piece.
              </Text>
            )}
            <Button variant="outline" icon="add" label="Add block" onPress={addBlock} />
            {children}
          </VStack>
        }
      />
      {editing?.kind === 'block' && (
        <BlockSheet
          item={line?.block}
          placement={placement}
          onDone={(block) => finish(withBlock(blocks, block))}
          onClose={close}
        />
      )}
      {editing?.kind === 'drill' && line && (
        <DrillSheet
          item={line.drill}
          placement={placement}
          onDone={(drill) => finish(withDrill(blocks, line.block, drill))}
          onClose={close}
        />
      )}
    </>
  );
}

function positionOf({ block, drill }: PlanLine, blocks: Block[]): string {
  return drill
    ? `Drill ${block.drills.indexOf(drill) + 1} of ${block.drills.length} in ${block.name}`
    : `Block ${blocks.indexOf(block) + 1} of ${blocks.length}`;
}

const styles = StyleSheet.create({ footer: { paddingTop: space.ms } });
