import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet on a file in the cache. A browser downloads it instead. */
export async function shareCsv(name: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, `${name.replace(/[^\p{L}\p{N} ]+/gu, '-')}.csv`);
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
