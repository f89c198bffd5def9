import { counted } from '@gainline/shared/agenda/when';
import { reviewOf } from '@gainline/shared/evaluation/review';
import type { Seal } from '@gainline/shared/evaluation/seal';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import { progressAt } from '@gainline/shared/progress/record';
import { subAttributeStandings } from '@gainline/shared/progress/standing';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { MakeGoalButton } from '@/components/progress/make-goal-button';
import { NextStepCard } from '@/components/progress/progress-cards';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { HStack } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Tile } from '@/components/ui/tile';
import { useForgetChoicesOnce, useSealChoices } from '@/hooks/evaluation/use-seal-choices';
import { useTakes } from '@/hooks/evaluation/use-takes';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { BandPicker, BandWords } from './band-picker';
import { GoalOutcomes } from './goal-outcomes';
import { Identity } from './identity';
import { ManagedScreen } from './managed-screen';
import { PublishSheet } from './publish-sheet';
import { StaffComments, UncountedScores } from './staff-notes';
import { StaffTable } from './staff-table';
import type { SubjectProps } from './subject';
import { TakeThread } from './take-thread';

export function SealedScreen({
  window,
  player,
  pillars,
  seal,
}: SubjectProps & { seal: Seal }): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const review = reviewOf(rows, window, userId);
  const isPending = useUnsentSeals().includes(seal.id);
  const progress = progressAt(rows, seal);
  const takes = useTakes(seal);
  const [publishing, setPublishing] = useState(false);
  const [{ summary }, changeChoices] = useSealChoices(seal.id);
  const unusedSummary = summary.trim() === seal.summary ? '' : summary.trim();
  useForgetChoicesOnce(!isPending && !unusedSummary, seal.id);

  const caption = dotted(
    dateInFull(seal.sealedAt),
    coachName(rows, seal.sealedBy),
    `Standard v${seal.standardVersion}`,
  );
  const mayPublish = seal.publishedAt === null && window.leadCoachId === userId;

  return (
    <ManagedScreen
      title={window.roundName ?? 'Evaluation'}
      windows={[window]}
      pinned={
        <Identity name={player.name} caption={caption}>
          <HStack wrap justify="center">
            {isPending ? (
              <Badge tone="warning" icon="cloud-upload-outline" label="Seal pending" />
            ) : (
              <Badge icon="lock-closed" label="Sealed · read-only" />
            )}
            {seal.publishedAt !== null && (
              <Badge tone="success" icon="checkmark" label="Published" />
            )}
          </HStack>
        </Identity>
      }
      bottomBar={
        <>
          <Button
            grow
            variant="quiet"
            icon="document-text-outline"
            label="Report"
            onPress={() => router.push(`/report/${seal.id}`)}
          />
          {mayPublish && <Button grow label="Publish" onPress={() => setPublishing(true)} />}
        </>
      }
    >
      {isPending && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message="Saved on this device, and final once it syncs. If the staff scores have changed by then, you will be asked to look again."
        />
      )}
      {unusedSummary !== '' && (
        <Banner
          tone="warning"
          title="Sealed on another device, without your summary"
          message={unusedSummary}
          action={{ label: 'Discard', onPress: () => changeChoices(() => ({ summary: '' })) }}
        />
      )}
      <Card>
        <TextField
          disabled
          multiline
          label="Summary for the player"
          placeholder="No summary was written."
          value={seal.summary}
          onChange={() => {}}
        />
      </Card>
      {takes.length > 0 && (
        <Card title="The player's take">
          {takes.map((take) => (
            <TakeThread key={take.id} take={take} />
          ))}
        </Card>
      )}
      {progress && (
        <NextStepCard {...progress}>
          <MakeGoalButton progress={progress} />
        </NextStepCard>
      )}
      <GoalOutcomes
        window={window}
        finals={pillars.map((pillar) => ({ pillar, band: seal.finalBands[pillar.key] }))}
      />
      {pillars.map((pillar) => (
        <SealedPillar key={pillar.key} pillar={pillar} seal={seal} />
      ))}
      {review.counted.length > 0 && review.awaitedIds.length === 0 && (
        <StaffTable review={review} chosen={seal.finalBands} outcome="Final" />
      )}
      <StaffComments review={review} />
      <UncountedScores window={window} review={review} />
      {publishing && <PublishSheet windows={[window]} onClose={() => setPublishing(false)} />}
    </ManagedScreen>
  );
}

function SealedPillar({ pillar, seal }: { pillar: Pillar; seal: Seal }): ReactElement {
  const { key, name, bands } = pillar;
  const [expanded, setExpanded] = useState(false);
  const details = subAttributeStandings(pillar, seal.subAttributeMeans);
  const [final, byDefault] = [seal.finalBands[key], seal.defaultBands[key]];
  const toggle = {
    label: counted(details.length, 'detail'),
    spokenLabel: `Details: ${name}`,
    expanded,
    onPress: () => setExpanded(!expanded),
  };
  return (
    <Card title={name} action={details.length > 0 ? toggle : undefined}>
      <BandPicker label={name} bands={bands} value={final} />
      <BandWords bands={bands} value={final} />
      {final !== byDefault && (
        <Text variant="caption">
          {dotted(
            byDefault ? `Changed from ${byDefault} by the lead` : 'Chosen by the lead',
            seal.overrideReasons[key],
          )}
        </Text>
      )}
      {expanded &&
        details.map((detail) => (
          <Row
            key={detail.key}
            leading={<Tile size="xs" value={detail.band.level} />}
            title={detail.name}
            caption={detail.band.descriptor}
          />
        ))}
    </Card>
  );
}
