import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { copyText } from '@/lib/files';

export interface IssuedLink {
  name: string;
  link: string;
  mailed: boolean;
}

export function LinkSheet({
  name,
  link,
  mailed,
  onClose,
}: IssuedLink & { onClose: () => void }): ReactElement {
  const copy = () =>
    copyText(link).then(
      () => showToast('Link copied', 'success'),
      () => showToast('This browser would not copy it. Select the link and copy it.', 'warning'),
    );
  return (
    <Sheet
      title="One-time link"
      onClose={onClose}
      footer={
        <>
          <Button grow variant="quiet" label="Done" onPress={onClose} />
          <Button grow icon="copy-outline" label="Copy link" onPress={copy} />
        </>
      }
    >
      {mailed && <Banner tone="success" message={`Mailed to ${name}.`} />}
      <Text color="secondary">
        {`${mailed ? 'You can also send' : 'Send'} this to ${name}, who opens it to choose a password. It works once, for 7 days, and is not shown again.`}
      </Text>
      <Card>
        <Text variant="label" selectable>
          {link}
        </Text>
      </Card>
    </Sheet>
  );
}
