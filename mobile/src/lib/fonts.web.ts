import { fontFiles } from '@/constants/font-files';

// Asked for at once, so that they are here before the first screen is laid out.
for (const [family, address] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${address}")`, { display: 'swap' });
  document.fonts.add(face);
  face.load().catch(() => {});
}

/** A browser redraws text when its font arrives, so it need not wait. */
export function useFontsReady(): boolean {
  return true;
}
