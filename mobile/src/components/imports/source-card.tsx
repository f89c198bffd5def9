import { FILE_TOO_LARGE, listLimits } from '@gainline/shared/imports/list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import type { ListDraft } from '@/api/list-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormSheet } from '@/components/ui/form-sheet';
import { HStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAttempt, useForm } from '@/components/ui/use-form';
import { base64Of, pickFile } from '@/lib/files';

export interface Source {
  title: string;
  /** What the file should hold. */
  advice: string;
  extensions: string;
}

interface Props extends Source {
  draft: Pick<ListDraft<unknown>, 'file' | 'open'>;
  children: ReactNode;
}

export function SourceCard({ title, advice, extensions, draft, children }: Props): ReactElement {
  const [pasting, setPasting] = useState(false);
  const attempt = useAttempt();
  const open = async (fileName: string, content: Blob) => {
    draft.open(undefined);
    if (content.size > listLimits.bytes) throw new Error(FILE_TOO_LARGE);
    draft.open({ fileName, base64: await base64Of(content) });
  };
  const choose = async () => {
    const picked = await pickFile(extensions);
    if (picked) await attempt.submit(() => open(picked.name, picked))();
  };
  const paste = async (text: string) => {
    setPasting(false);
    // The byte-order mark names the encoding.
    await attempt.submit(() => open('Pasted list', new Blob(['\ufeff', text])))();
  };

  return (
    <Card title={title}>
      <Text color="secondary">{draft.file?.fileName ?? advice}</Text>
      {attempt.error && <Banner tone="danger" message={attempt.error} />}
      <HStack align="stretch">
        <Button
          grow
          variant={draft.file ? 'outline' : 'primary'}
          icon="document-outline"
          label="Choose a file"
          onPress={choose}
        />
        <Button
          grow
          variant="outline"
          icon="clipboard-outline"
          label="Paste"
          onPress={() => setPasting(true)}
        />
      </HStack>
      {children}
      {pasting && <PasteSheet onPaste={paste} onClose={() => setPasting(false)} />}
    </Card>
  );
}

const pasteSchema = z.object({ text: z.string().regex(/\S/, 'Paste the list here first.') });

function PasteSheet(props: { onPaste: (text: string) => unknown; onClose: () => void }) {
  const form = useForm(pasteSchema, { text: '' });
  return (
    <FormSheet
      title="Paste a list"
      saveLabel="Preview"
      form={form}
      onSave={form.submit(({ text }) => props.onPaste(text))}
      onClose={props.onClose}
    >
      <TextField
        multiline
        autoFocus
        label="List"
        hint="Copy the rows from a spreadsheet or a web page, with their headings."
        {...form.field('text')}
      />
    </FormSheet>
  );
}
