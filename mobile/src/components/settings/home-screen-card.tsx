import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useNote } from '@/hooks/store/use-note';
import { useStorageAtRisk } from '@/hooks/use-storage-at-risk';

const flag = z.boolean();

/** Shown in a browser that may erase the app's storage. One that is `dismissible` can be hidden. */
export function HomeScreenCard({ dismissible }: { dismissible?: boolean }): ReactElement | null {
  const isAtRisk = useStorageAtRisk();
  const [dismissed, setDismissed] = useNote('dismissed-home-screen', flag);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (!isAtRisk || (dismissible && dismissed)) return null;

  return (
    <Card title="Keep your work safe">
      <Rows>
        <Row
          icon="download-outline"
          title="Put Gainline on your Home Screen"
          caption="A browser can erase what has not been sent"
          onPress={() => setOpen(true)}
        />
      </Rows>
      <Sheet
        visible={isOpen}
        title="Add to Home Screen"
        onClose={close}
        footer={
          <>
            {dismissible && (
              <Button grow variant="quiet" label="Hide this" onPress={() => setDismissed(true)} />
            )}
            <Button grow label="Done" onPress={close} />
          </>
        }
      >
        <Text color="secondary">
          Safari erases a site after seven days without a visit, unsent work included, and any
          browser may when space runs low. An installed app is kept.
        </Text>
        <Rows>
          <Row
            icon="cloud-done-outline"
            title="First, sync"
            caption="On an iPhone, unsent work does not move to the new icon"
          />
          <Row
            icon="share-outline"
            title="iPhone or iPad"
            caption="Tap Share, then Add to Home Screen"
          />
          <Row
            icon="ellipsis-horizontal"
            title="Android or a computer"
            caption="Open the browser's menu, then Install"
          />
          <Row
            icon="home-outline"
            title="Open it from the new icon"
            caption="Sign in there while you have a signal"
          />
        </Rows>
      </Sheet>
    </Card>
  );
}
