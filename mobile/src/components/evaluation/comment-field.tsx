import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import { useComment, useFoldComments } from '@/hooks/evaluation/use-typed-comments';
import { overLimit } from './wording';

interface Props {
  windowId: string;
  /** A pillar's key, or `OVERALL`. */
  about: string;
  label: string;
}

/** Whether the link to this screen asks for this comment to be opened. */
export function useIsCommentAskedFor(about: string): boolean {
  return useLocalSearchParams<{ comment?: string }>().comment === about;
}

export function CommentField({ windowId, about, label }: Props): ReactElement {
  const [text, setText] = useComment(windowId, about);
  const fold = useFoldComments();
  const isAskedFor = useIsCommentAskedFor(about);
  return (
    <TextField
      multiline
      autoFocus={isAskedFor}
      label={label}
      hint="For the staff. The player never sees it."
      limit={COMMENT_LIMIT}
      error={overLimit(text, COMMENT_LIMIT)}
      value={text}
      onChange={setText}
      onBlur={() => void fold([windowId])}
    />
  );
}
