import { noChoices, type ListFile } from '@gainline/shared/imports/list';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { callApi } from './client';
import { queryClient } from './query-client';

export interface ListDraft<Preview> {
  file: ListFile | undefined;
  /** Starts again with another file, or with none. */
  open: (source: Pick<ListFile, 'fileName' | 'base64'> | undefined) => void;
  choose: (change: (file: ListFile) => Partial<ListFile>) => void;
  preview: Preview | undefined;
  /** The preview does not show the latest choices yet. */
  stale: boolean;
  error: string | undefined;
  retry: () => void;
}

/** A file, the choices made about it, and how the server reads the two. It waits for a `path`. */
export function useListDraft<Preview>(
  path: string | undefined,
  schema: z.ZodType<Preview>,
): ListDraft<Preview> {
  const [{ file, opened }, setDraft] = useState<{ file?: ListFile; opened: number }>({ opened: 0 });
  const { data, error, isFetching, refetch } = useQuery<Preview>(
    {
      queryKey: ['listPreview', opened, path, { ...file, base64: undefined }],
      queryFn: file && path ? () => callApi(path, schema, { body: file }) : skipToken,
      // A choice leaves the rows in place while it is checked. Another file does not.
      placeholderData: (before, query) => (query?.queryKey[1] === opened ? before : undefined),
      gcTime: 0,
    },
    queryClient,
  );
  return {
    file,
    open: (source) =>
      setDraft((draft) => ({
        file: source && { ...source, ...noChoices },
        opened: draft.opened + 1,
      })),
    choose: (change) =>
      setDraft((draft) => ({
        ...draft,
        file: draft.file && { ...draft.file, ...change(draft.file) },
      })),
    preview: data,
    stale: isFetching,
    error: error?.message,
    retry: () => void refetch(),
  };
}
