import { drillFormSchema } from '@gainline/shared/schedule/plan';
import { blockSchema, type Block, type Drill } from '@gainline/shared/schedule/session';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { newId } from '@/lib/ids';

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

export function DrillSheet({ item, onDone, ...sheet }: Props<Drill>): ReactElement {
  const form = useForm(drillFormSchema, {
    id: item?.id ?? newId(),
    name: item?.name ?? '',
    minutes: String(item?.minutes ?? 10),
    points: item?.points ?? '',
    equipment: item?.equipment ?? '',
  });
  const submit = form.submit(onDone);
  return (
    <LineSheet {...sheet} noun="drill" removal="this drill" dirty={form.dirty} onSubmit={submit}>
      <TextField label="Drill name" autoFocus={!item} {...form.field('name')} />
      <TextField label="Minutes" kind="integer" selectTextOnFocus {...form.field('minutes')} />
      <TextField
        label="Coaching points"
        hint="Optional. One point a line."
        multiline
        {...form.field('points')}
      />
      <TextField label="Equipment" hint="Optional" {...form.field('equipment')} />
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
