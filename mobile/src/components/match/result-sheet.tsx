import { pointsSchema } from '@gainline/shared/match/action';
import { enterResult } from '@gainline/shared/match/live-commands';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ToggleRow } from '@/components/ui/check-row';
import { FormSheet } from '@/components/ui/form-sheet';
import { HStack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from './match-route';

const typed = z.string().trim().min(1, 'Enter the points.').transform(Number).pipe(pointsSchema);
const schema = z
  .object({ us: typed, them: typed, walkover: z.boolean() })
  .refine(({ us, them, walkover }) => !walkover || us !== them, {
    path: ['us'],
    message: 'Give the points that the winner was awarded.',
  });

export function ResultSheet({ day, onClose }: MatchProps & { onClose: () => void }): ReactElement {
  const { match, state } = day;
  const tap = useTap('success');
  const form = useForm(schema, {
    us: String(state.result?.us ?? ''),
    them: String(state.result?.them ?? ''),
    walkover: state.result?.walkover ?? false,
  });
  const save = form.submit((result) => tap(enterResult(match.id, result), onClose));
  return (
    <FormSheet
      title="Enter the result"
      saveLabel="Save result"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <HStack align="flex-start">
        <TextField grow selectTextOnFocus kind="integer" label="Our points" {...form.field('us')} />
        <TextField
          grow
          selectTextOnFocus
          kind="integer"
          label="Their points"
          {...form.field('them')}
        />
      </HStack>
      <ToggleRow title="Walkover" caption="Nobody gets an appearance" {...form.field('walkover')} />
    </FormSheet>
  );
}
