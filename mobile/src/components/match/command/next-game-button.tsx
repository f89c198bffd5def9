import {
  addNextGame,
  bringSquad,
  laterGame,
  nextGameId,
} from '@gainline/shared/match/festival-commands';
import { opponentSchema } from '@gainline/shared/match/match';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';

const schema = z.object({ opponent: opponentSchema });

const open = (matchId: string): void => router.replace(`/match/${matchId}`);

/** On the day of a match, goes on to the team's next one, and adds it if the calendar has none. */
export function NextGameButton({ day, now }: MatchProps & { now: number }): ReactElement | null {
  const { rows, match, event } = day;
  const tap = useTap();
  const [asking, setAsking] = useState(false);
  if (dayOf(now) !== dayOf(event.start)) return null;

  const goOn = () => {
    const laterId = laterGame(rows, match.id)?.event.id;
    return laterId ? tap(bringSquad(match.id, laterId), () => open(laterId)) : setAsking(true);
  };
  return (
    <>
      <Button grow size="large" variant="outline" label="Next game" onPress={goOn} />
      {asking && <NextGameSheet day={day} onClose={() => setAsking(false)} />}
    </>
  );
}

function NextGameSheet({ day, onClose }: MatchProps & { onClose: () => void }): ReactElement {
  const tap = useTap();
  const form = useForm(schema, { opponent: '' });
  const save = form.submit(({ opponent }) =>
    tap(addNextGame(day.match.id, opponent), () =>
      open(nextGameId(day.rows, day.match.id, opponent)),
    ),
  );
  return (
    <FormSheet
      title="Next game"
      saveLabel="Open the game"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Opponent"
        hint="The squad and format stay the same."
        onSubmitEditing={save}
        {...form.field('opponent')}
      />
    </FormSheet>
  );
}
