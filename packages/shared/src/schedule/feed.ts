import { z } from 'zod';
import { liveSlugSchema } from '../match/match';
import type { Command } from '../protocol/command';
import { id } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

/** A team's calendar feed. It has its team's id, and no slug while it is off. */
const feedSchema = z.object({ id, teamId: id, slug: liveSlugSchema.nullable() });
export type Feed = z.infer<typeof feedSchema>;

export const feeds = {
  row: feedSchema,
  version: 1,
  references: { teamId: { table: 'teams', onErase: 'cascade' } },
  scope: { through: ['teamId'] },
  merge: [byField('slug')],
  lasting: ['slug'],
  wording: {
    noun: 'Calendar feed',
    describe: ({ id, slug }: Pick<Feed, 'id' | 'slug'>, rows) =>
      words([slug ? 'New calendar link' : 'Calendar feed off', rows.get('teams', id)?.name], []),
  },
  idOf: ({ teamId }: Feed) => teamId,
  insert: rule(feedSchema, (row) => apply({ table: 'feeds', row })),
  update: rule(feedSchema.pick({ id: true, slug: true }), ({ slug }, _, feed: Feed) =>
    apply({ table: 'feeds', row: { ...feed, slug } }),
  ),
} satisfies Table<Feed>;

declare module '../protocol/rows' {
  interface RowTypes {
    feeds: Feed;
  }
}

/** Turns the feed on or, where it is on, ends the old link. */
export function newFeedLink(teamId: string): Command {
  return ({ rows, newId }) => {
    const slug = newId().replaceAll('-', '');
    return rows.get('feeds', teamId)
      ? [[{ table: 'feeds', op: 'update', payload: { id: teamId, slug } }]]
      : [[{ table: 'feeds', op: 'insert', payload: { id: teamId, teamId, slug } }]];
  };
}

export function turnFeedOff(teamId: string): Command {
  return () => [[{ table: 'feeds', op: 'update', payload: { id: teamId, slug: null } }]];
}

export function feedPath(programId: string, { teamId, slug }: Feed): string {
  return `/api/feeds/${programId}/${teamId}/${slug}/calendar.ics`;
}
