import { z } from 'zod';
import { id, requiredText } from '../protocol/fields';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';

function between(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const matchFormatSchema = z.object({
  playersASide: between(4, 15),
  halfMinutes: between(1, 60),
  sinBinMinutes: between(1, 20),
});
export type MatchFormat = z.infer<typeof matchFormatSchema>;

export const defaultMatchFormat: MatchFormat = {
  playersASide: 15,
  halfMinutes: 40,
  sinBinMinutes: 10,
};

export const teamSchema = z.object({
  id,
  name: requiredText(60, 'Enter the name of the team.'),
  coachIds: z.array(id).max(250),
  format: matchFormatSchema,
});
export type Team = z.infer<typeof teamSchema>;

export const teams = {
  row: teamSchema,
  update: rule(z.object({ id, format: matchFormatSchema }), ({ format }, _, team: Team) =>
    apply({ table: 'teams', row: { ...team, format } }),
  ),
} satisfies Table<Team>;
