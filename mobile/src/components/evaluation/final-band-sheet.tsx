import type { PillarReview, Review } from '@gainline/shared/evaluation/review';
import { OVERRIDE_REASON_LIMIT } from '@gainline/shared/evaluation/seal';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { HStack, VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Tile } from '@/components/ui/tile';
import { useSealChoices } from '@/hooks/evaluation/use-seal-choices';
import { BandPicker, BandWords } from './band-picker';
import { markInWords, overLimit } from './wording';

interface Props {
  windowId: string;
  line: PillarReview;
  scores: Review['counted'];
  onClose: () => void;
}

/** One pillar in detail, where the lead may override its default. */
export function FinalBandSheet({ windowId, line, scores, onClose }: Props): ReactElement {
  const { pillar, mean, defaultBand } = line;
  const { key } = pillar;
  const [{ overrides, reasons }, change] = useSealChoices(windowId);
  const final = overrides[key] ?? defaultBand;
  const reason = reasons[key] ?? '';

  const pick = (level: number) =>
    change((choices) => {
      const others = Object.entries(choices.overrides).filter(([other]) => other !== key);
      const all = level === defaultBand ? others : [...others, [key, level] as const];
      return { overrides: Object.fromEntries(all) };
    });

  return (
    <Sheet
      title={pillar.name}
      onClose={onClose}
      footer={<Button grow label="Done" onPress={onClose} />}
    >
      <VStack>
        <Text variant="caption">
          {mean === null
            ? 'Nobody observed this pillar, so you must choose its band.'
            : `The staff's mean is ${mean.toFixed(1)}, so the default is ${defaultBand}.`}
        </Text>
        <BandPicker label="Final band" bands={pillar.bands} value={final} onPick={pick} />
        <BandWords bands={pillar.bands} value={final} />
      </VStack>
      {(final !== defaultBand || reason !== '') && (
        <TextField
          multiline
          label="Reason for the change"
          hint="Optional. It is kept for the staff if the band differs from the default."
          limit={OVERRIDE_REASON_LIMIT}
          error={overLimit(reason, OVERRIDE_REASON_LIMIT)}
          value={reason}
          onChange={(text) => change((now) => ({ reasons: { ...now.reasons, [key]: text } }))}
        />
      )}
      <Text variant="overline" heading={3}>
        The staff
      </Text>
      {scores.map(({ coachId, name, sheet }) => {
        const mark = sheet.pillars[key];
        const details = pillar.subAttributes
          .filter((detail) => Object.hasOwn(sheet.subAttributes, detail.key))
          .map((detail) => `${detail.name} ${sheet.subAttributes[detail.key]}`);
        return (
          <HStack key={coachId} gap="ms" align="flex-start">
            <Tile
              size="xs"
              value={typeof mark === 'number' ? mark : '–'}
              spokenLabel={markInWords(mark)}
            />
            <VStack grow gap="xxs">
              <Text variant="strong">{name}</Text>
              {details.length > 0 && <Text variant="caption">{dotted(...details)}</Text>}
              {sheet.pillarComments[key] ? (
                <Text color="secondary">{sheet.pillarComments[key]}</Text>
              ) : null}
            </VStack>
          </HStack>
        );
      })}
    </Sheet>
  );
}
