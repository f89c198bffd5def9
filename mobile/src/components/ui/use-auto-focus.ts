import { createContext, use, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** False in a sheet that Android has yet to show, where a field's focus opens no keyboard. */
export const CanFocusContext = createContext(true);

/** Gives the input's own `autoFocus`. Where it is too soon for that, focuses the input later. */
export function useAutoFocus(input: RefObject<TextInput | null>, isWanted = false): boolean {
  const canFocus = use(CanFocusContext);
  const [isPutOff] = useState(isWanted && !canFocus);
  useEffect(() => {
    if (isPutOff && canFocus) input.current?.focus();
  }, [input, isPutOff, canFocus]);
  return isWanted && !isPutOff;
}
