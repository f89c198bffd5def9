import { Share } from 'react-native';

/** Hands a link to the system's share sheet. The link goes in the message, as Android needs. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}: ${url}` });
  return 'shared';
}
