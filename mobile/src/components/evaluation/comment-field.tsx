import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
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

export function CommentField({ windowId, about, label }: Props): ReactElement {
  const [text, setText] = useComment(windowId, about);
  const fold = useFoldComments();
  return (
    <TextField
      multiline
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
