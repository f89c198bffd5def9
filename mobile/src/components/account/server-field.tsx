import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import { serverIsFixed } from '@/lib/server-address';

type Props = Pick<ComponentProps<typeof TextField>, 'value' | 'onChange' | 'error'>;

/** Only a phone asks: the web version already knows its server. */
export function ServerField(field: Props): ReactElement | null {
  if (serverIsFixed) return null;
  return <TextField label="Club server" kind="url" placeholder="gainline.example.org" {...field} />;
}
