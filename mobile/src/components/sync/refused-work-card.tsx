import { describeWork } from '@gainline/shared/outbox/describe-work';
import type { Notice } from '@gainline/sync/notices';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HStack, VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/metrics';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';

const LISTED = 20;

/** What the server did not take, with what the coach entered, until they dismiss it. */
export function RefusedWorkCard(): ReactElement | null {
  const notices = useSyncStatus((status) => status.notices);
  if (notices.length === 0) return null;
  return (
    <Card title={`Not accepted · ${notices.length}`}>
      <Rows>
        {notices.slice(0, LISTED).map((notice) => (
          <RefusedWork key={notice.id} notice={notice} />
        ))}
      </Rows>
      {notices.length > LISTED && (
        <Text variant="caption">The rest show as you deal with these.</Text>
      )}
    </Card>
  );
}

function RefusedWork({ notice }: { notice: Notice }): ReactElement {
  const engine = useEngine();
  const rows = useRows();
  const { title, details } = describeWork(rows, notice.entries);

  const resend = async (): Promise<void> => {
    const recorded = await engine.resend(notice);
    if (recorded.saved) showToast('Queued again.', 'success');
    else showToast(recorded.message, 'danger');
  };

  return (
    <VStack gap="sm" style={{ paddingVertical: space.ms }}>
      <VStack gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="label" color="danger">
          {notice.message}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" selectable>
            {details.join('\n')}
          </Text>
        )}
      </VStack>
      <HStack>
        <Button
          grow
          size="small"
          variant="quiet"
          label="Dismiss"
          spokenLabel={`Dismiss ${title}`}
          onPress={() => engine.dismiss(notice.id)}
        />
        {notice.entries.length > 0 && (
          <Button
            grow
            size="small"
            variant="outline"
            label="Resend"
            spokenLabel={`Resend ${title}`}
            onPress={resend}
          />
        )}
      </HStack>
    </VStack>
  );
}
