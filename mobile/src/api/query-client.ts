import { QueryClient } from '@tanstack/react-query';
import { useSession } from '@/lib/session';

/** For screens that need the network. With no signal they fail and say so, rather than wait. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

// One person's replies must never be shown to the next.
useSession.subscribe((state, before) => {
  if (state.device?.session !== before.device?.session) queryClient.clear();
});
