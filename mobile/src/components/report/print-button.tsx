import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { usePrint } from '@/lib/print';
import type { Report } from './report';
import { reportsHtml } from './report-html';

export function PrintButton({ reports }: { reports: readonly Report[] }): ReactElement {
  const print = usePrint(reportsHtml(reports));
  return (
    <Button
      grow
      icon="print-outline"
      label="Print or save as PDF"
      onPress={() => print().catch(() => showToast('Printing did not start. Try again.', 'danger'))}
    />
  );
}
