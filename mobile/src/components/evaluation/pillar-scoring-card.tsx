import { counted } from '@gainline/shared/agenda/when';
import { meanBand } from '@gainline/shared/evaluation/band-means';
import { markPillar, markSubAttribute, type Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { Pillar, SubAttribute } from '@gainline/shared/standard/pillar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Divider, HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';
import { useEditDraft, useFromMySheet } from '@/hooks/evaluation/use-my-sheet';
import { BandPicker, BandWords } from './band-picker';
import { CommentField, useIsCommentAskedFor } from './comment-field';
import { CompareSheet } from './compare-sheet';
import { NotObservedToggle, SmallLink } from './small-actions';

interface Props {
  windowId: string;
  pillar: Pillar;
}

export function PillarScoringCard({
  windowId,
  pillar,
  insist,
  onEvidence,
}: Props & { insist: boolean; onEvidence: (pillar: Pillar) => void }): ReactElement {
  const { key, name, bands, subAttributes } = pillar;
  const mark = useFromMySheet(windowId, (sheet) => sheet.pillars[key]);
  const hasComment = useFromMySheet(windowId, (sheet) => Boolean(sheet.pillarComments[key]));
  const edit = useEditDraft(windowId);
  const [expanded, setExpanded] = useState(useIsCommentAskedFor(key));
  const [comparing, setComparing] = useState(false);
  const pick = (picked: Mark | undefined) => void edit(markPillar(key, picked));

  return (
    <Card
      title={name}
      aside={hasComment && <Icon name="chatbubble-ellipses-outline" size={18} />}
      action={{
        label: subAttributes.length > 0 ? counted(subAttributes.length, 'detail') : 'Comment',
        spokenLabel: `Details and comment: ${name}`,
        expanded,
        onPress: () => setExpanded(!expanded),
      }}
    >
      <BandPicker label={name} bands={bands} value={mark} onPick={pick} />
      <BandWords bands={bands} value={mark} />
      {insist && mark === undefined && (
        <Text variant="label" color="danger">
          Pick a band, or mark it not observed.
        </Text>
      )}
      <HStack wrap justify="space-between" style={styles.tucked}>
        <SmallLink label="Evidence" subject={name} onPress={() => onEvidence(pillar)} />
        <SmallLink label="Compare bands" subject={name} onPress={() => setComparing(true)} />
        <NotObservedToggle subject={name} mark={mark} onChange={pick} />
      </HStack>
      {expanded && <PillarDetails windowId={windowId} pillar={pillar} />}
      {comparing && (
        <CompareSheet
          rubric={pillar}
          value={mark}
          onPick={pick}
          onClose={() => setComparing(false)}
        />
      )}
    </Card>
  );
}

function PillarDetails({ windowId, pillar }: Props): ReactElement {
  const mean = useFromMySheet(windowId, (sheet) =>
    meanBand(pillar.subAttributes.map(({ key }) => sheet.subAttributes[key])),
  );
  const suggested = pillar.bands.find(({ level }) => mean && level === Math.round(mean));
  return (
    <VStack gap="ms">
      <Divider />
      {pillar.subAttributes.map((detail) => (
        <DetailPicker key={detail.key} windowId={windowId} detail={detail} />
      ))}
      {suggested && (
        <Banner
          icon="bulb-outline"
          message={`These details suggest ${suggested.level}, ${suggested.label}. The pillar's band is yours to pick.`}
        />
      )}
      <CommentField windowId={windowId} about={pillar.key} label={`Comment on ${pillar.name}`} />
    </VStack>
  );
}

function DetailPicker({ windowId, detail }: { windowId: string; detail: SubAttribute }) {
  const { key, name, bands } = detail;
  const level = useFromMySheet(windowId, (sheet) => sheet.subAttributes[key]);
  const edit = useEditDraft(windowId);
  const [comparing, setComparing] = useState(false);
  const pick = (picked?: number) => void edit(markSubAttribute(key, picked));
  const band = bands.find((each) => each.level === level);

  return (
    <VStack gap="xs">
      <HStack gap="md">
        <VStack grow>
          <Text variant="strong">{name}</Text>
        </VStack>
        {band && <SmallLink label="Clear" subject={name} onPress={() => pick()} />}
        <SmallLink label="Compare" subject={name} onPress={() => setComparing(true)} />
      </HStack>
      <BandPicker label={name} bands={bands} value={level} onPick={pick} />
      {band && <Text variant="caption">{`${band.label}. ${band.descriptor}`}</Text>}
      {comparing && (
        <CompareSheet
          rubric={detail}
          value={level}
          onPick={pick}
          onClose={() => setComparing(false)}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ tucked: { marginVertical: -space.sm, rowGap: 0 } });
