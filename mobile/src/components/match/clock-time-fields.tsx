import type { ReactElement } from 'react';
import { z } from 'zod';
import { HStack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';

interface TypedTime {
  minutes: string;
  seconds: string;
}

export const typedTimeSchema = z.object({
  minutes: z
    .string()
    .trim()
    .regex(/^\d{1,3}$/, 'Enter the minutes, from 0 to 999.'),
  seconds: z
    .string()
    .trim()
    .regex(/^([0-5]?\d)?$/, 'Enter the seconds, from 0 to 59.'),
});

export function secondsTyped({ minutes, seconds }: TypedTime): number {
  return Number(minutes) * 60 + Number(seconds);
}

interface Props {
  field: (name: keyof TypedTime) => {
    value: string;
    onChange: (value: string) => void;
    error: string | undefined;
  };
}

export function ClockTimeFields({ field }: Props): ReactElement {
  return (
    <HStack align="flex-start">
      <TextField grow selectTextOnFocus kind="integer" label="Minutes" {...field('minutes')} />
      <TextField grow selectTextOnFocus kind="integer" label="Seconds" {...field('seconds')} />
    </HStack>
  );
}
