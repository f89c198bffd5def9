import {
  OBSERVATION_LIMIT,
  observationDetailsSchema,
} from '@gainline/shared/evaluation/observation';
import {
  addObservation,
  setObservationRemoved,
} from '@gainline/shared/evaluation/observation-commands';
import type { Player } from '@gainline/shared/people/player';
import { byName } from '@gainline/shared/people/player-search';
import { squadOf } from '@gainline/shared/people/squad';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { currentStandard } from '@gainline/shared/standard/standard';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useRecord, useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';

const textSchema = observationDetailsSchema.pick({ text: true });

type Props = { onClose: () => void } & (
  | { player: Player }
  /** The coach picks one of the team's players first. `firstIds` head the list. */
  | { teamId: string; firstIds?: readonly string[] }
);

/** Player, pillar and a line of text, a step at a time and at touchline size. */
export function NoteSheet({ onClose, ...about }: Props): ReactElement {
  const rows = useRows();
  const save = useSave();
  const record = useRecord();
  const [player, setPlayer] = useState('player' in about ? about.player : undefined);
  const [pillar, setPillar] = useState<Pillar>();
  const form = useForm(textSchema, { text: '' });
  const sheet = { large: true, dirty: form.dirty, onClose };

  if (!player) {
    const squad = 'teamId' in about ? squadOf(rows, about.teamId) : [];
    const rank = ({ id }: Player) => ('teamId' in about && about.firstIds?.includes(id) ? 0 : 1);
    const players = squad
      .filter(({ archived }) => !archived)
      .sort((a, b) => rank(a) - rank(b) || byName(a, b));
    return (
      <Sheet {...sheet} title="Note on a player">
        {players.length === 0 && <Text color="secondary">This team has no players yet.</Text>}
        <Choices choices={players} onPick={setPlayer} />
      </Sheet>
    );
  }
  if (!pillar) {
    return (
      <Sheet {...sheet} title={`Note on ${player.name}`}>
        <Choices choices={currentStandard(rows)?.pillars ?? []} onPick={setPillar} />
        {'teamId' in about && (
          <Button
            size="large"
            variant="link"
            label="Another player"
            onPress={() => setPlayer(undefined)}
          />
        )}
      </Sheet>
    );
  }

  const submit = form.submit(async ({ text }) => {
    const id = newId();
    await save(addObservation({ id, playerId: player.id, pillarKey: pillar.key, text }));
    onClose();
    showToast(`Noted for ${player.name}`, 'success', () => record(setObservationRemoved(id, true)));
  });
  return (
    <Sheet
      {...sheet}
      title={`${player.name}: ${pillar.name}`}
      footer={
        <>
          <Button
            grow
            size="large"
            variant="quiet"
            label="Change pillar"
            onPress={() => setPillar(undefined)}
          />
          <Button grow size="large" label="Save note" busy={form.busy} onPress={submit} />
        </>
      }
    >
      {form.error ? <Banner tone="danger" message={form.error} /> : null}
      <TextField
        autoFocus
        label="What you saw"
        hint="Yours alone, unless an admin exports the player's data."
        limit={OBSERVATION_LIMIT}
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...form.field('text')}
      />
    </Sheet>
  );
}

function Choices<Item extends { name: string }>(props: {
  choices: readonly Item[];
  onPick: (item: Item) => void;
}): ReactElement {
  return (
    <HStack wrap align="stretch">
      {props.choices.map((item, index) => (
        <Button
          key={index}
          size="large"
          variant="quiet"
          label={item.name}
          onPress={() => props.onPick(item)}
          style={styles.choice}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '45%' } });
