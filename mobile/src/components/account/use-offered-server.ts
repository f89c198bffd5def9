import { useLocalSearchParams } from 'expo-router';
import { serverAddressSchema, serverIsFixed } from '@/lib/server-address';
import { useSession } from '@/lib/session';

/** The address that sign-in starts with: an invite link's, or else the one that was last used. */
export function useOfferedServer(): { server: string; replaces?: string } {
  const linked = serverAddressSchema.safeParse(useLocalSearchParams().server).data;
  const usual = useSession(({ device }) => device?.server) ?? '';
  if (serverIsFixed || !linked || linked === usual) return { server: usual };
  return { server: linked, replaces: usual };
}
