import { scoreOf } from '@gainline/shared/evaluation/my-score';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { writeComments } from '@gainline/shared/evaluation/sheet-edits';
import { evaluatedName } from '@gainline/shared/evaluation/write-wording';
import type { Command } from '@gainline/shared/protocol/command';
import type { Row } from '@gainline/shared/protocol/rows';
import type { Engine } from './engine';
import { z } from 'zod';

export const typedSchema = z.record(z.string(), z.string());
export const typedNote = (windowId: string): string => `typed-comments-${windowId}`;

/** The score as it stood at the first keystroke, so that a later comment is not taken as seen. */
const openedNote = (windowId: string): string => `typed-over-${windowId}`;
type Opened = { score: Row<'staffScores'> | null } | undefined;

function typedIn({ notes }: Engine, windowId: string): Record<string, string> {
  return typedSchema.safeParse(notes.get(typedNote(windowId))).data ?? {};
}

function openedNow({ rows, userId }: Engine, windowId: string): Opened {
  return { score: scoreOf(rows, windowId, userId) ?? null };
}

/** The key of a typed comment that is too long to go into the draft. */
export function overlongComment(engine: Engine, windowId: string): string | undefined {
  const typed = Object.entries(typedIn(engine, windowId));
  return typed.find(([, text]) => text.length > COMMENT_LIMIT)?.[0];
}

export async function typeComment(
  engine: Engine,
  windowId: string,
  key: string,
  text: string,
): Promise<void> {
  const typed = typedIn(engine, windowId);
  const isFirst = Object.keys(typed).length === 0;
  await Promise.all([
    isFirst && engine.notes.set(openedNote(windowId), openedNow(engine, windowId)),
    engine.notes.set(typedNote(windowId), { ...typed, [key]: text }),
  ]);
}

/** Moves what was typed into the draft. Whatever is typed meanwhile stays for the next time. */
export async function foldComments(
  engine: Engine,
  windowId: string,
  save: (command: Command) => Promise<unknown>,
): Promise<void> {
  const { notes } = engine;
  const typed = typedIn(engine, windowId);
  if (Object.keys(typed).length === 0) return;
  if (overlongComment(engine, windowId) !== undefined) {
    const name = evaluatedName(engine.rows, windowId);
    throw new Error(
      `Your comment on ${name} is too long. Use at most ${COMMENT_LIMIT} characters.`,
    );
  }
  const opened = notes.get(openedNote(windowId)) as Opened;
  await save(editDraft(windowId, writeComments(typed), opened?.score));

  const since = Object.entries(typedIn(engine, windowId)).filter(
    ([key, text]) => text !== typed[key],
  );
  const isTyping = since.length > 0;
  await Promise.all([
    notes.set(typedNote(windowId), isTyping ? Object.fromEntries(since) : undefined),
    notes.set(openedNote(windowId), isTyping ? openedNow(engine, windowId) : undefined),
  ]);
}
