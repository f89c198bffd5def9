import { printAsync } from 'expo-print';

/** A4 in points. iOS takes its margins from here, and Android from the page's own CSS. */
const page = { width: 595, height: 842, margins: { top: 20, right: 20, bottom: 20, left: 20 } };

/** Gives a function that opens the system's print sheet, which can also save a PDF. */
export function usePrint(body: string): () => Promise<void> {
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8"></head><body style="margin:0">${body}</body></html>`;
  return () =>
    printAsync({ html, ...page }).catch((error: { code?: string }) => {
      // How iOS reports that the sheet was closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
}
