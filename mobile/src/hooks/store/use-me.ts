import { useEngine } from './use-engine';
import { useRow } from './use-rows';

/** The signed-in coach. */
export function useMe(): { id: string; name: string; isAdmin: boolean } {
  const { userId } = useEngine();
  const user = useRow('users', userId);
  return { id: userId, name: user?.name ?? '', isAdmin: user?.role === 'admin' };
}
