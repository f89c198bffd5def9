import type { ReactElement } from 'react';
import type { FieldProps } from './field';
import { MomentInput } from './moment-input';

export interface MomentFieldProps extends FieldProps {
  /** Empty until one is picked. */
  value: string;
  onChange: (value: string) => void;
  /** Lets a phone clear the value again, as a browser always can. */
  optional?: boolean;
  /** For a date of birth: Android's calendar opens on its list of years. */
  yearFirst?: boolean;
  max?: string;
}

/** A day, as `YYYY-MM-DD`. */
export function DateField(props: MomentFieldProps): ReactElement {
  return <MomentInput {...props} mode="date" />;
}

/** A time of day, as `HH:mm`. */
export function TimeField(props: Omit<MomentFieldProps, 'max' | 'yearFirst'>): ReactElement {
  return <MomentInput {...props} mode="time" />;
}
