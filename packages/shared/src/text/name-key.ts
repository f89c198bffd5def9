import { fold } from './matcher';

/** The same for "Léo  O’Neill" and "leo o'neill", and for "U-16" and "u16". */
export function nameKey(name: string): string {
  return fold(name).replace(/[\s.,:;_/()"]/g, '');
}
