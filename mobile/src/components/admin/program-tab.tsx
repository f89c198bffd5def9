import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { downloadEvaluations } from '@/api/admin';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { useAttempt } from '@/components/ui/use-form';
import { ProgramCard } from './program-card';
import { SeasonsCard } from './seasons-card';

export function ProgramTab(): ReactElement {
  const download = useAttempt();
  return (
    <>
      <ProgramCard />
      <SeasonsCard />
      <Card title="The Standard">
        <Rows>
          <Row
            icon="book-outline"
            title="Edit the Standard"
            caption="Reword pillars and bands, and publish a new version"
            onPress={() => router.push('/admin/standard')}
          />
        </Rows>
      </Card>
      <Card title="Data">
        {download.error && <Banner tone="danger" message={download.error} />}
        <Rows>
          <Row
            icon="cloud-upload-outline"
            title="Import squad"
            caption="From a CSV or Excel file"
            onPress={() => router.push('/admin/import')}
          />
          <Row
            icon="download-outline"
            title="Download sealed evaluations"
            caption={download.busy ? 'Preparing the file…' : 'As CSV, with a line for each pillar'}
            onPress={download.submit(downloadEvaluations)}
          />
          <Row
            icon="person-outline"
            title="Export or erase one player"
            caption="Find them under Players"
            onPress={() => router.setParams({ tab: 'players' })}
          />
        </Rows>
      </Card>
    </>
  );
}
