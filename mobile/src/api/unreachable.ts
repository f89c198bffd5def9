import { Platform } from 'react-native';

export const NO_SIGNAL = 'Offline: the server cannot be reached. Find a signal and try again.';

// A failed fetch has no code: Android gives its exception's name, and iOS a sentence.
const CERTIFICATE = /SSLHandshake|SSLPeerUnverified|certificate|(SSL|TLS) error/i;
const UNKNOWN_HOST = /UnknownHost|hostname could not be found/i;

export const isCertificateFault = (cause = ''): boolean => CERTIFICATE.test(cause);

export const UNTRUSTED =
  "This phone does not trust the server's certificate. Check the phone's date, and that no Wi-Fi sign-in page is waiting. Otherwise tell whoever runs your club's server.";

/** Why a device that has a signal got no reply. `cause` is the failed fetch's message. */
export function explainUnreachable(server: string, cause: string): string {
  const [scheme, host] = server.split('://');
  if (scheme === 'http' && Platform.OS !== 'web') {
    return `Phones connect only over HTTPS. Use https://${host}, or ask whoever runs your club's server for its secure address.`;
  }
  if (isCertificateFault(cause)) return UNTRUSTED;
  if (UNKNOWN_HOST.test(cause)) {
    return `No server was found at ${host}. Check the address, and that the internet works here.`;
  }
  return `${host} is not answering. The signal may be too weak, or the server may be down.`;
}
