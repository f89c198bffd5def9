import { Platform } from 'react-native';
import { z } from 'zod';

/** The web version talks to the server that it came from. On a phone the coach chooses. */
export const serverIsFixed = Platform.OS === 'web';

export const defaultServer: string = serverIsFixed
  ? window.location.origin
  : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');

const ADDRESS = /^(https?:\/\/)?([a-z0-9.-]+(?::\d+)?|\[[0-9a-f:]+\](?::\d+)?)(?:[/?#].*)?$/;

/** Takes an address as a coach would type or paste it, and gives its origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, "Enter your club's address, like gainline.example.org.")
  .transform((address) =>
    address.replace(ADDRESS, (_, scheme = 'https://', host) => scheme + host),
  );

/** Opens the phone app's sign-in with this server filled in. */
export function appLinkTo(server: string): string {
  return `gainline://sign-in?server=${encodeURIComponent(server)}`;
}
