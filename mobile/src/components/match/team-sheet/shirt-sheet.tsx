import { changeShirt } from '@gainline/shared/match/setup-commands';
import { shirtSchema, type SheetPlace } from '@gainline/shared/match/team-sheet';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

const schema = z.object({ shirt: z.string().transform(Number).pipe(shirtSchema) });

interface Props extends MatchProps {
  place: SheetPlace;
  onClose: () => void;
}

export function ShirtSheet({ day, place, onClose }: Props): ReactElement {
  const tap = useTap('select');
  const form = useForm(schema, { shirt: String(place.shirt) });
  const wearer = day.state.sheet.find(
    (other) => other.playerId !== place.playerId && other.shirt === Number(form.values.shirt),
  );
  const save = form.submit(({ shirt }) =>
    tap(changeShirt(day.match.id, place.playerId, shirt), onClose),
  );
  return (
    <FormSheet
      title={playerName(day, place.playerId)}
      saveLabel={wearer ? 'Swap shirts' : 'Save'}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        kind="integer"
        label="Shirt number"
        hint={wearer && `${playerName(day, wearer.playerId)} has it, and will get ${place.shirt}.`}
        onSubmitEditing={save}
        {...form.field('shirt')}
      />
    </FormSheet>
  );
}
