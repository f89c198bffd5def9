import { Share } from 'react-native';

/** Hands a link to the system's share sheet. The link goes in the message, as Android needs. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}: ${url}` });
  return 'shared';
}

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
