import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';

/** For a field that may be left empty, which a form holds as text and a row as null. */
export function blankAsNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.preprocess((typed: string) => typed.trim() || null, schema);
}

interface Props {
  title: string;
  saveLabel: string;
  form: { dirty: boolean; busy: boolean; error: string | undefined };
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ saveLabel, form, onSave, children, ...sheet }: Props): ReactElement {
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      footer={
        <VStack grow>
          {form.error ? <Banner tone="danger" message={form.error} /> : null}
          <Button label={saveLabel} busy={form.busy} onPress={onSave} />
        </VStack>
      }
    >
      {children}
    </Sheet>
  );
}
