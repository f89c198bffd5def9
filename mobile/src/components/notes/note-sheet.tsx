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
import { currentStandard } from '@gainline/shared/standard/standard';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { HStack, VStack } from '@/components/ui/layout';
import { RadioChips } from '@/components/ui/pills';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useRecord, useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';

const schema = observationDetailsSchema.extend({
  pillarKey: z.string().min(1, 'Choose a pillar.'),
});

/** Player, pillar and a line of text, from the touchline. `firstIds` head the list of players. */
export function TeamNoteSheet(props: {
  teamId: string;
  firstIds?: readonly string[];
  onClose: () => void;
}): ReactElement {
  const { teamId, firstIds = [], onClose } = props;
  const squad = squadOf(useRows(), teamId).filter(({ archived }) => !archived);
  const [player, setPlayer] = useState<Player>();
  if (player) return <NoteSheet player={player} onClose={onClose} />;

  const rank = ({ id }: Player): number => (firstIds.includes(id) ? 0 : 1);
  return (
    <Sheet large title="Note on whom?" onClose={onClose}>
      {squad.length === 0 && <Text color="secondary">This team has no players yet.</Text>}
      <HStack wrap align="stretch">
        {squad
          .sort((a, b) => rank(a) - rank(b) || byName(a, b))
          .map((each) => (
            <Button
              key={each.id}
              size="large"
              variant="quiet"
              label={each.name}
              onPress={() => setPlayer(each)}
              style={styles.player}
            />
          ))}
      </HStack>
    </Sheet>
  );
}

export function NoteSheet({
  player,
  onClose,
}: {
  player: Player;
  onClose: () => void;
}): ReactElement {
  const pillars = currentStandard(useRows())?.pillars ?? [];
  const save = useSave();
  const record = useRecord();
  const input = useRef<TextInput>(null);
  const form = useForm(schema, { playerId: player.id, pillarKey: '', text: '' });
  const pillar = form.field('pillarKey');

  const submit = form.submit(async (details) => {
    const id = newId();
    await save(addObservation({ ...details, id }));
    onClose();
    showToast(`Noted for ${player.name}`, 'success', () => record(setObservationRemoved(id, true)));
  });
  return (
    <FormSheet
      title={`Note on ${player.name}`}
      saveLabel="Save note"
      form={{ ...form, dirty: form.values.text !== '' }}
      onSave={submit}
      onClose={onClose}
    >
      <VStack gap="md">
        <RadioChips
          {...pillar}
          label="Pillar"
          options={pillars.map(({ key, name }) => ({ value: key, label: name }))}
          onChange={(key) => {
            pillar.onChange(key);
            input.current?.focus();
          }}
        />
        <TextField
          ref={input}
          label="What you saw"
          hint="No other coach sees it. It shows when you score this player."
          limit={OBSERVATION_LIMIT}
          enterKeyHint="done"
          onSubmitEditing={submit}
          {...form.field('text')}
        />
      </VStack>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ player: { flexGrow: 1, flexBasis: '45%' } });
