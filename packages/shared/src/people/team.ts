import { z } from 'zod';
import { matchFormatSchema } from '../match/format';
import { id, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { revisionOf } from '../protocol/revision';
import type { Row } from '../protocol/rows';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

export { defaultMatchFormat } from '../match/format';

export const teamSchema = z.object({
  id,
  name: requiredText(60, 'Enter the name of the team.'),
  coachIds: z.array(id).max(250),
  format: matchFormatSchema,
  archived: z.boolean().optional(),
});
export type Team = z.infer<typeof teamSchema>;

export const teams = {
  row: teamSchema,
  version: 4,
  references: { coachIds: { table: 'users', onErase: 'keep' } },
  scope: { coach: 'coachIds', program: true },
  merge: [byField('name', 'format')],
  wording: {
    noun: 'Team',
    describe: ({ id, format }: Pick<Team, 'id' | 'format'>, rows) =>
      words(
        ['Match format', rows.get('teams', id)?.name],
        [format && `${format.playersASide} a side`],
      ),
  },
  // An admin must give access again.
  restore: (team: Row<'teams'>, { held, current }) => {
    // Unless it has been renamed, the server's team may be a stand-in.
    const name = revisionOf(team, 'name') ? team.name : held.name;
    return apply({ table: 'teams', row: { ...team, name, coachIds: current?.coachIds ?? [] } });
  },
  update: rule(z.object({ id, format: matchFormatSchema }), ({ format }, _, team: Team) =>
    apply({ table: 'teams', row: { ...team, format } }),
  ),
} satisfies Table<Team>;

declare module '../protocol/rows' {
  interface RowTypes {
    teams: Team;
  }
}
