import { router, type Href } from 'expo-router';
import { useScreenChrome } from './screen-chrome';

/** Goes back, or to `fallback` (by default Home) from a screen that a link opened. */
export function useGoBack(fallback?: Href): () => void {
  const { homeHref } = useScreenChrome();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback ?? homeHref));
}
