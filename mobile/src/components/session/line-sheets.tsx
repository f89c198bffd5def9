import { drillFormSchema } from '@gainline/shared/schedule/plan';
import { blockSchema, type Block, type Drill } from '@gainline/shared/schedule/session';
import { currentStandard } from '@gainline/shared/standard/standard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { CheckChips } from '@/components/ui/pills';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';
import { LibraryOffers } from './library-offers';

/** What can be done to a block or drill that is in the plan already. */
export interface Placement {
  description: string;
  onUp: (() => void) | undefined;
  onDown: (() => void) | undefined;
  onRemove: () => void;
}

interface Props<Item> {
  /** Undefined for a new one. */
  item: Item | undefined;
  placement: Placement | undefined;
  onDone: (item: Item) => void;
  onClose: () => void;
}

const blockNameSchema = blockSchema.pick({ name: true });

export function BlockSheet({ item, onDone, ...sheet }: Props<Block>): ReactElement {
  const form = useForm(blockNameSchema, { name: item?.name ?? '' });
  const submit = form.submit(({ name }) => onDone({ id: newId(), drills: [], ...item, name }));
  const removal = item?.drills.length ? 'this block and its drills' : 'this block';
  return (
    <LineSheet {...sheet} noun="block" removal={removal} dirty={form.dirty} onSubmit={submit}>
      <TextField
        label="Block name"
        placeholder="Warm-up, Attack, Set piece…"
        autoFocus={!item}
        onSubmitEditing={submit}
        {...form.field('name')}
      />
    </LineSheet>
  );
}

function fieldsOf({
  name = '',
  minutes = 10,
  points = '',
  equipment,
  pillars = [],
}: Partial<Drill> = {}) {
  return { name, minutes: String(minutes), points, equipment: equipment ?? '', pillars };
}

export function DrillSheet({ item, onDone, ...sheet }: Props<Drill>): ReactElement {
  const pillars = currentStandard(useRows())?.pillars ?? [];
  const form = useForm(drillFormSchema, { id: item?.id ?? newId(), ...fieldsOf(item) });
  const [settledName, setSettledName] = useState(item?.name);
  const pick = (drill: Drill) => {
    form.set(fieldsOf(drill));
    setSettledName(drill.name);
  };
  const submit = form.submit(onDone);
  return (
    <LineSheet {...sheet} noun="drill" removal="this drill" dirty={form.dirty} onSubmit={submit}>
      <TextField label="Drill name" autoFocus={!item} {...form.field('name')} />
      {form.values.name !== settledName && <LibraryOffers typed={form.values.name} onPick={pick} />}
      <TextField label="Minutes" kind="integer" selectTextOnFocus {...form.field('minutes')} />
      <TextField
        label="Coaching points"
        hint="Optional. One a line. Other teams can reuse any that name no player."
        multiline
        {...form.field('points')}
      />
      <TextField
        label="Equipment"
        hint="Optional"
        placeholder="6 balls, cones"
        {...form.field('equipment')}
      />
      <CheckChips
        label="Pillars it trains"
        options={pillars.map(({ key, name }) => ({ value: key, label: name }))}
        {...form.field('pillars')}
        onChange={(keys) =>
          form.set({ pillars: keys.filter((key) => pillars.some((each) => each.key === key)) })
        }
      />
    </LineSheet>
  );
}

interface LineSheetProps extends Pick<Props<unknown>, 'placement' | 'onClose'> {
  noun: string;
  removal: string;
  dirty: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

function LineSheet(props: LineSheetProps): ReactElement {
  const { noun, removal, placement, dirty, onSubmit, onClose, children } = props;
  const [removing, setRemoving] = useState(false);
  const step = (label: string, icon: 'arrow-up' | 'arrow-down', onPress?: () => void) => (
    <Button
      grow
      size="small"
      variant="outline"
      icon={icon}
      label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
    />
  );

  const footer = !placement ? (
    <Button grow label={`Add ${noun}`} onPress={onSubmit} />
  ) : removing ? (
    <>
      <Button variant="quiet" label="Keep" onPress={() => setRemoving(false)} />
      <Button grow variant="danger" label={`Remove ${removal}`} onPress={placement.onRemove} />
    </>
  ) : (
    <>
      <Button variant="quiet" label="Remove" onPress={() => setRemoving(true)} />
      <Button grow label="Done" onPress={onSubmit} />
    </>
  );

  return (
    <Sheet
      title={`${placement ? 'Edit' : 'New'} ${noun}`}
      dirty={dirty}
      onClose={onClose}
      footer={footer}
    >
      {children}
      {placement && (
        <>
          <Text variant="label" color="secondary" aria-live="polite">
            {placement.description}
          </Text>
          <HStack>
            {step('Move up', 'arrow-up', placement.onUp)}
            {step('Move down', 'arrow-down', placement.onDown)}
          </HStack>
        </>
      )}
    </Sheet>
  );
}
