import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const printOnly = `<style>
@media screen { #printout { display: none; } }
@media print {
  html, body { height: auto; overflow: visible; background: none; }
  body > :not(#printout) { display: none !important; }
}
</style>`;

/**
 * Makes `body` what the page prints for as long as the screen is shown, so the browser's own Print
 * command works too. It needs no new window, script or request, and has the app's fonts.
 */
export function usePrint(body: string): () => Promise<void> {
  useFocusEffect(
    useCallback(() => {
      const printout = document.createElement('div');
      printout.id = 'printout';
      printout.innerHTML = printOnly + body;
      document.body.append(printout);
      return () => printout.remove();
    }, [body]),
  );

  return async () => window.print();
}
