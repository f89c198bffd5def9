import type { ReactElement } from 'react';
import { NotOnDevice } from '@/components/sync/not-on-device';

export function NotHere(words: { title: string; message: string }): ReactElement {
  return <NotOnDevice {...words} tab="evaluate" />;
}
