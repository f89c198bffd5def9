import { useRef, useState } from 'react';
import { z } from 'zod';

type Errors<Values> = Partial<Record<keyof Values, string>>;

export interface Form<Values, Parsed> {
  values: Values;
  /** Props to spread on a field component. */
  field: <Name extends keyof Values>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  set: (changes: Partial<Values>) => void;
  setError: (name: keyof Values, message: string) => void;
  /** Makes a handler that validates and then saves. Whatever `save` throws becomes `error`. */
  submit: (save: (parsed: Parsed) => unknown) => () => Promise<void>;
  /** Goes back to the `initial` values as they are now. */
  reset: () => void;
  /** A failed save, or a problem that belongs to no one field. */
  error: string | undefined;
  busy: boolean;
  dirty: boolean;
}

/** Holds what was typed, and checks it against `schema` on submit. A failure clears nothing. */
export function useForm<Values extends object, Parsed>(
  schema: z.ZodType<Parsed>,
  initial: Values,
): Form<Values, Parsed> {
  const [start, setStart] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors<Values>>({});
  const [error, setFormError] = useState<string>();
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before `busy` has been drawn.
  const saving = useRef(false);

  const set = (changes: Partial<Values>) => {
    setValues((current) => ({ ...current, ...changes }));
    const cleared = Object.fromEntries(Object.keys(changes).map((name) => [name, undefined]));
    setErrors((current) => ({ ...current, ...cleared }));
  };

  const submit = async (save: (parsed: Parsed) => unknown) => {
    if (saving.current) return;
    const result = schema.safeParse(values);
    const { byField, other } = placeIssues(result.error?.issues ?? [], values);
    setErrors(byField);
    setFormError(other);
    if (!result.success) return;

    saving.current = true;
    setBusy(true);
    try {
      await save(result.data);
    } catch (failure) {
      setFormError(failure instanceof Error ? failure.message : 'Not saved. Try again.');
    }
    saving.current = false;
    setBusy(false);
  };

  return {
    values,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: errors[name],
    }),
    set,
    setError: (name, message) => setErrors((current) => ({ ...current, [name]: message })),
    submit: (save) => () => submit(save),
    reset: () => {
      setStart(initial);
      setValues(initial);
      setErrors({});
      setFormError(undefined);
    },
    error,
    busy,
    dirty: JSON.stringify(values) !== JSON.stringify(start),
  };
}

const noFields = z.object({});

/** The busy and failed states of a call that has nothing to fill in. */
export function useAttempt(): Pick<Form<object, object>, 'submit' | 'busy' | 'error'> {
  return useForm(noFields, {});
}

/** For a field that may be left empty, which a form holds as text and a row as null. */
export function blankAsNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.preprocess((typed: string) => typed.trim() || null, schema);
}

function placeIssues<Values extends object>(
  issues: readonly { path: PropertyKey[]; message: string }[],
  values: Values,
): { byField: Errors<Values>; other?: string } {
  const byField: Errors<Values> = {};
  let other: string | undefined;
  for (const {
    path: [name],
    message,
  } of issues) {
    if (name !== undefined && name in values) byField[name as keyof Values] ??= message;
    else other ??= message;
  }
  return { byField, other };
}
