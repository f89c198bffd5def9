import { saveFile } from './files';

export async function shareCsv(name: string, csv: string): Promise<void> {
  saveFile(`${name}.csv`, new Blob([csv], { type: 'text/csv' }));
}
