import { useFonts } from 'expo-font';
import { fontFiles } from '@/constants/font-files';

/** Loads the fonts. A failure counts as ready, since the system's own will do. */
export function useFontsReady(): boolean {
  const [loaded, failure] = useFonts(fontFiles);
  return loaded || failure !== null;
}
