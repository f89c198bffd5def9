import { weakestPillar } from '@gainline/shared/progress/squad-grid';
import { equipmentFor } from '@gainline/shared/schedule/equipment';
import { drillLibrary, drillsFor } from '@gainline/shared/schedule/library';
import { withDrill } from '@gainline/shared/schedule/plan';
import { MOST_BLOCKS, MOST_DRILLS, TOO_MANY_BLOCKS } from '@gainline/shared/schedule/session';
import type { Block, Drill } from '@gainline/shared/schedule/session';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';

const MOST_OFFERED = 3;

interface Props {
  teamId: string;
  blocks: Block[];
  onChange: (blocks: Block[]) => void;
}

/** Drills for the squad's weakest pillar. They go into a block that has the pillar's name. */
export function WeakestPillarCard({ teamId, blocks, onChange }: Props): ReactElement | null {
  const rows = useRows();
  const weakest = weakestPillar(rows, teamId);
  const library = drillLibrary(rows);
  if (!weakest) return null;
  const { key, name } = weakest.pillar;
  const offers = drillsFor(library, key, blocks).slice(0, MOST_OFFERED);

  const add = (drill: Drill) => {
    const block = blocks.find((each) => each.name === name && each.drills.length < MOST_DRILLS);
    if (!block && blocks.length >= MOST_BLOCKS) return showToast(TOO_MANY_BLOCKS, 'warning');
    onChange(
      withDrill(blocks, block ?? { id: newId(), name, drills: [] }, { ...drill, id: newId() }),
    );
  };
  return (
    <Card title="Squad’s weakest pillar">
      <Text variant="strong">{`${name} · average band ${weakest.mean.toFixed(1)}`}</Text>
      {offers.length === 0 ? (
        <Text variant="caption">Drills that are marked as training {name} are offered here.</Text>
      ) : (
        <Rows>
          {offers.map((drill) => (
            <Row
              key={drill.name}
              title={drill.name}
              caption={drill.equipment ?? undefined}
              value={`${drill.minutes} min`}
              trailing={<Icon name="add" color="brand" />}
              spokenLabel={`Add ${drill.name}, ${drill.minutes} min`}
              chevron={false}
              onPress={() => add(drill)}
            />
          ))}
        </Rows>
      )}
    </Card>
  );
}

export function EquipmentCard({ blocks }: { blocks: readonly Block[] }): ReactElement | null {
  const items = equipmentFor(blocks);
  if (items.length === 0) return null;
  return (
    <Card title="Equipment to bring" testID="equipment">
      <HStack wrap>
        {items.map((item) => (
          <Badge key={item} label={item} />
        ))}
      </HStack>
    </Card>
  );
}
