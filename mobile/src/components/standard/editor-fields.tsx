import {
  addSubAttribute,
  describeBand,
  relabel,
  removeSubAttribute,
  rename,
  subAttributeKey,
  type DraftProblem,
  type Edit,
  type Rubric,
} from '@gainline/shared/standard/draft';
import {
  MAX_DESCRIPTOR_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUB_ATTRIBUTES,
  type Band,
  type Pillar,
} from '@gainline/shared/standard/pillar';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { newId } from '@/lib/ids';

interface Editing {
  problems: DraftProblem[];
  edit: (change: Edit) => void;
}

export function LabelFields({ bands, problems, edit }: Editing & { bands: Band[] }): ReactElement {
  return (
    <Card title="Band labels">
      <Text variant="caption">Every pillar and sub-attribute uses these five.</Text>
      {bands.map(({ level, label }) => (
        <TextField
          key={level}
          label={`Band ${level}`}
          value={label}
          limit={MAX_LABEL_LENGTH}
          error={problems.find((each) => each.field === 'label' && each.level === level)?.message}
          onChange={(typed) => edit(relabel(level, typed))}
        />
      ))}
    </Card>
  );
}

/** A pillar and its sub-attributes, of which one is open at a time: at first, one to fix. */
export function PillarFields({ pillar, ...editing }: Editing & { pillar: Pillar }): ReactElement {
  const { problems, edit } = editing;
  const rubrics = [pillar, ...pillar.subAttributes];
  const faulty = ({ key }: Rubric) =>
    problems.some(({ rubricKey, field }) => rubricKey === key && field !== 'label');
  const [openKey, setOpenKey] = useState<string | null>((rubrics.find(faulty) ?? pillar).key);
  const [removing, setRemoving] = useState<Rubric>();
  const tooMany = problems.find(
    (each) => each.pillarKey === pillar.key && each.field === 'subAttributes',
  );
  const full = pillar.subAttributes.length >= MAX_SUB_ATTRIBUTES;

  const add = () => {
    const key = subAttributeKey(newId());
    edit(addSubAttribute(pillar.key, key));
    setOpenKey(key);
  };

  return (
    <>
      {tooMany && <Banner tone="danger" message={tooMany.message} />}
      {rubrics.map((rubric) => {
        const open = rubric.key === openKey;
        const kind = rubric === pillar ? 'Pillar' : 'Sub-attribute';
        const title = rubric.name.trim() ? `${kind} · ${rubric.name}` : kind;
        const label = open ? 'Close' : 'Edit';
        return (
          <Card
            key={rubric.key}
            title={title}
            aside={faulty(rubric) && <Badge tone="danger" label="To fix" />}
            action={{
              label,
              spokenLabel: `${label} ${title}`,
              expanded: open,
              onPress: () => setOpenKey(open ? null : rubric.key),
            }}
          >
            {open && <RubricFields rubric={rubric} {...editing} />}
            {open && rubric !== pillar && (
              <Button
                size="small"
                variant="quiet"
                icon="trash-outline"
                label="Remove sub-attribute"
                onPress={() => setRemoving(rubric)}
              />
            )}
          </Card>
        );
      })}
      <Button
        variant="outline"
        icon={full ? undefined : 'add'}
        label={
          full ? `A pillar has at most ${MAX_SUB_ATTRIBUTES} sub-attributes` : 'Add sub-attribute'
        }
        disabled={full}
        onPress={add}
      />
      {removing && (
        <ConfirmSheet
          danger
          title={`Remove ${removing.name.trim() || 'this sub-attribute'}?`}
          message="It leaves the next version with its five descriptors. Earlier evaluations keep it."
          confirmLabel="Remove"
          onConfirm={() => {
            edit(removeSubAttribute(removing.key));
            setRemoving(undefined);
          }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}

function RubricFields({ rubric, problems, edit }: Editing & { rubric: Rubric }): ReactElement {
  const errorAt = (field: DraftProblem['field'], level?: number) =>
    problems.find(
      (each) => each.rubricKey === rubric.key && each.field === field && each.level === level,
    )?.message;
  return (
    <>
      <TextField
        label="Name"
        value={rubric.name}
        limit={MAX_NAME_LENGTH}
        error={errorAt('name')}
        onChange={(name) => edit(rename(rubric.key, name))}
      />
      {rubric.bands.map(({ level, label, descriptor }) => (
        <TextField
          multiline
          key={level}
          label={`${level} · ${label}`}
          value={descriptor}
          limit={MAX_DESCRIPTOR_LENGTH}
          error={errorAt('descriptor', level)}
          onChange={(typed) => edit(describeBand(rubric.key, level, typed))}
        />
      ))}
    </>
  );
}
