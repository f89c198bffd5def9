import { useMutation, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { Call } from './call-server';
import { callApi } from './client';
import { queryClient } from './query-client';

/** Rejects with a message that is fit to show. */
export type Change<Input, Reply = unknown> = (input: Input) => Promise<Reply>;

type ToCall<Input> = (input: Input) => Call & { path: string };

/** A write to the server. It resolves once the query that shows its effect has been read again. */
export function useChangeWithReply<Input, Reply>(
  queryKey: QueryKey,
  reply: z.ZodType<Reply>,
  toCall: ToCall<Input>,
): Change<Input, Reply> {
  const reread = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  return useMutation(
    {
      mutationFn: (input: Input) => {
        const { path, ...call } = toCall(input);
        return callApi(path, reply, call);
      },
      onSuccess: reread,
      // A write whose reply was lost may still have been made.
      onError: () => void reread(),
    },
    queryClient,
  ).mutateAsync;
}

export function useChange<Input>(queryKey: QueryKey, toCall: ToCall<Input>): Change<Input> {
  return useChangeWithReply(queryKey, z.object({}), toCall);
}
