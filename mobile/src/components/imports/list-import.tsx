import { counted } from '@gainline/shared/agenda/when';
import {
  noChoices,
  type ListField,
  type ListPreview,
  type ListRow,
} from '@gainline/shared/imports/list';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ListDraft } from '@/api/list-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { ChoiceField } from '@/components/ui/choice-field';
import { RadioChips } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useAttempt } from '@/components/ui/use-form';
import { ColumnsCard } from './columns-card';
import { CorrectionSheet } from './correction-sheet';
import { PreviewRow, type RowSummary } from './preview-row';
import { SourceCard, type Source } from './source-card';

const PROBLEMS_SHOWN = 5;
const CHIPS_SHOWN = 6;

interface Props<Row extends ListRow> {
  title: string;
  source: Source;
  draft: ListDraft<ListPreview<Row>>;
  fields: readonly ListField[];
  /** Can be typed in a row although no column holds them. */
  alwaysEditable: readonly ListField[];
  summarise: (row: Row) => RowSummary | null;
  /** With no `run`, the label says what is still needed. */
  action: { label: string; run?: () => unknown };
  /** Where the list goes, asked beside the file's own questions. */
  children: ReactNode;
}

/** The preview of a squad or fixture list: its questions, its columns and each row. */
export function ListImport<Row extends ListRow>(props: Props<Row>): ReactElement {
  const { draft, fields, action } = props;
  const { file, preview, choose } = draft;
  const [correcting, setCorrecting] = useState<Row>();
  const attempt = useAttempt();

  // A tick shows at once, ahead of the server's reading of it.
  const ticks = new Map(file?.ticks.map(({ row, ticked }) => [row, ticked]));
  const rows = (preview?.rows ?? []).map((row) =>
    draft.stale ? { ...row, ticked: ticks.get(row.row) ?? row.ticked } : row,
  );
  const faulty = rows.filter(({ ticked, problems }) => ticked && problems.length > 0);
  const obstacle =
    (preview?.questions.some(({ answer }) => answer === null) && 'Answer the question first') ||
    (preview?.problems.length && 'Nothing to import yet') ||
    (faulty.length > 0 && `Correct or untick ${counted(faulty.length, 'row')}`);

  const tick = (numbers: number[], ticked: boolean) =>
    choose((now) => ({
      ticks: [
        ...now.ticks.filter(({ row }) => !numbers.includes(row)),
        ...numbers.map((row) => ({ row, ticked })),
      ],
    }));
  const correct = (row: number, changed: ListRow['values']) =>
    choose((now) => ({
      corrections: [
        ...now.corrections.filter((old) => old.row !== row || !(old.field in changed)),
        ...Object.entries(changed).map(([field, value]) => ({
          row,
          field: field as ListField,
          value,
        })),
      ],
    }));
  const untickFaulty = () =>
    tick(
      faulty.map(({ row }) => row),
      false,
    );

  const header = (
    <>
      <SourceCard {...props.source} draft={draft}>
        {props.children}
        <Questions draft={draft} />
      </SourceCard>
      {draft.stale && !preview && <LoadingState label="Reading the list" />}
      {draft.error && <ErrorState message={draft.error} onRetry={draft.retry} />}
      {preview?.problems.map((text) => (
        <Banner key={text} tone="danger" message={text} />
      ))}
      {preview?.notes.map((text) => (
        <Banner key={text} tone="warning" message={text} />
      ))}
      {preview && preview.columns.length > 0 && (
        <ColumnsCard
          columns={preview.columns}
          fields={fields}
          unsettled={rows.length === 0}
          onChange={(index, readAs) =>
            choose((now) => ({
              columns: [...now.columns.filter((old) => old.index !== index), { index, readAs }],
            }))
          }
        />
      )}
      {faulty.slice(0, PROBLEMS_SHOWN).map((row) => (
        <Banner
          key={row.row}
          tone="danger"
          message={`Row ${row.row}: ${row.problems[0]}`}
          action={{ label: 'Correct', onPress: () => setCorrecting(row) }}
        />
      ))}
      {faulty.length > 1 && (
        <Button
          variant="outline"
          label={`Untick these ${faulty.length} rows`}
          onPress={untickFaulty}
        />
      )}
    </>
  );

  return (
    <Screen
      title={props.title}
      body="list"
      pinned={attempt.error && <Banner tone="danger" message={attempt.error} />}
      bottomBar={
        preview && (
          <Button
            grow
            label={obstacle || action.label}
            disabled={Boolean(obstacle) || !action.run || draft.stale}
            busy={attempt.busy}
            onPress={attempt.submit(() => action.run?.())}
          />
        )
      }
    >
      <CardList
        header={header}
        title={counted(rows.length, 'row')}
        items={rows}
        keyOf={({ row }) => String(row)}
        renderItem={(row) => (
          <PreviewRow
            row={row}
            summary={props.summarise(row)}
            onTick={(ticked) => tick([row.row], ticked)}
            onCorrect={() => setCorrecting(row)}
          />
        )}
      />
      {correcting && (
        <CorrectionSheet
          row={correcting}
          fields={fields.filter(
            (field) =>
              props.alwaysEditable.includes(field) ||
              preview?.columns.some(({ readAs }) => readAs === field),
          )}
          onSave={(changed) => correct(correcting.row, changed)}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Screen>
  );
}

function Questions({ draft }: { draft: ListDraft<ListPreview> }): ReactNode {
  return draft.preview?.questions.map(({ id, label, options, answer }) => {
    const Picker = options.length > CHIPS_SHOWN ? ChoiceField : RadioChips;
    const onChange = (value: string) =>
      draft.choose(({ answers }) =>
        // Rows and columns are known by their numbers, which mean nothing on another sheet.
        id === 'sheet'
          ? { ...noChoices, answers: { sheet: value } }
          : { answers: { ...answers, [id]: value } },
      );
    return <Picker key={id} label={label} options={options} value={answer} onChange={onChange} />;
  });
}
