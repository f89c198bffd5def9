import { problemsOf, type DraftProblem } from '@gainline/shared/standard/draft';
import { currentStandard, type Standard } from '@gainline/shared/standard/standard';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { PillBody } from '@/components/ui/pill-body';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useCanEditStandard } from '@/hooks/standard/use-can-edit-standard';
import { useStandardDraft } from '@/hooks/standard/use-standard-draft';
import { useRows } from '@/hooks/store/use-rows';
import { LabelFields, PillarFields } from './editor-fields';
import { NoStandardYet } from './no-standard-yet';

const TITLE = 'Edit the Standard';
const LABELS = '_labels';

const sectionOf = ({ field, pillarKey }: DraftProblem): string =>
  field === 'label' ? LABELS : pillarKey;

export function StandardEditorScreen(): ReactElement {
  const canEdit = useCanEditStandard();
  const current = currentStandard(useRows());
  if (canEdit && current) return <Editor current={current} />;
  return (
    <Screen title={TITLE}>
      {canEdit ? (
        <NoStandardYet />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="For admins"
          message="Your program's admins edit the Standard in the web version."
          action={{ label: 'Read the Standard', onPress: () => router.dismissTo('/standard') }}
        />
      )}
    </Screen>
  );
}

function Editor({ current }: { current: Standard }): ReactElement {
  const draft = useStandardDraft(current);
  const [chosen, setChosen] = useState(current.pillars[0]?.key ?? LABELS);
  // Errors show once publishing has been tried, and each try opens the first of them.
  const [failedTries, setFailedTries] = useState(0);
  const [sheet, setSheet] = useState<'publish' | 'discard'>();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const problems = failedTries > 0 ? problemsOf(draft.pillars) : [];
  const pillar = draft.pillars.find(({ key }) => key === chosen);
  const sections = [
    ...draft.pillars.map(({ key, name, order }) => ({
      value: key,
      label: name.trim() || `Pillar ${order}`,
    })),
    { value: LABELS, label: 'Band labels' },
  ].map(({ value, label }) => ({
    value,
    label: problems.some((each) => sectionOf(each) === value) ? `${label} · to fix` : label,
  }));

  const review = () => {
    const [first] = problemsOf(draft.pillars);
    setFailedTries(first ? failedTries + 1 : 0);
    setFailure(undefined);
    if (!first) return setSheet('publish');
    setChosen(sectionOf(first));
    showToast('Not published. Fix the marked fields first.', 'danger');
  };

  const publish = async () => {
    setBusy(true);
    await draft.publish().then(
      (version) => showToast(`Version ${version} is published`, 'success'),
      (error: Error) => setFailure(`${error.message} Your edits are kept.`),
    );
    setBusy(false);
    setSheet(undefined);
  };

  const catchUp = () => {
    draft.catchUp();
    setFailure(undefined);
  };

  const discard = () => {
    draft.discard();
    setFailure(undefined);
    setSheet(undefined);
  };

  return (
    <Screen
      title={TITLE}
      body="list"
      pinned={
        <>
          <Text variant="caption" align="center">
            {draft.edited
              ? 'Unpublished edits, saved in this browser'
              : `Version ${current.version} is in use. Edits make a new version.`}
          </Text>
          <Pills label="Sections" options={sections} value={chosen} onChange={setChosen} />
          {draft.overtaken && !busy ? (
            <Banner
              tone="warning"
              message={`Version ${current.version} was published while you were editing. Carry your edits over to it before you publish.`}
              action={{ label: 'Carry over', onPress: catchUp }}
            />
          ) : (
            failure && (
              <Banner tone="danger" message={failure} onDismiss={() => setFailure(undefined)} />
            )
          )}
        </>
      }
      bottomBar={
        <>
          <Button
            grow
            variant="quiet"
            label="Discard edits"
            disabled={!draft.edited}
            onPress={() => setSheet('discard')}
          />
          <Button
            grow
            label="Publish"
            disabled={!draft.edited || draft.overtaken}
            onPress={review}
          />
        </>
      }
    >
      <PillBody key={`${chosen} ${failedTries}`}>
        {pillar ? (
          <PillarFields pillar={pillar} problems={problems} edit={draft.edit} />
        ) : (
          <LabelFields
            bands={draft.pillars[0]?.bands ?? []}
            problems={problems}
            edit={draft.edit}
          />
        )}
      </PillBody>
      <ConfirmSheet
        visible={sheet === 'publish'}
        title="Publish a new version?"
        message="New evaluations will use these words. Open and sealed ones keep the words that they started with."
        confirmLabel="Publish"
        busy={busy}
        onConfirm={publish}
        onClose={() => busy || setSheet(undefined)}
      />
      <ConfirmSheet
        danger
        visible={sheet === 'discard'}
        title="Discard your edits?"
        message={`Every field goes back to version ${current.version}.`}
        confirmLabel="Discard"
        onConfirm={discard}
        onClose={() => setSheet(undefined)}
      />
    </Screen>
  );
}
