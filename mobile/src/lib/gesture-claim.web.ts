import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Gives a function that keeps the present touch inside `area` from scrolling or pressing anything. */
export function useGestureClaim(area: RefObject<View | null>): () => void {
  const claimed = useRef(false);

  useEffect(() => {
    const element = area.current as unknown as HTMLElement;
    const listening = new AbortController();
    // A browser lets a listener stop a scroll only if it was there before the touch began.
    const options = { capture: true, passive: false, signal: listening.signal };
    const release = () => void (claimed.current = false);
    const holdStill = (event: Event) => claimed.current && event.preventDefault();
    const swallow = (event: Event) => {
      if (claimed.current) event.stopPropagation();
      release();
    };
    element.addEventListener('pointerdown', release, options);
    element.addEventListener('touchmove', holdStill, options);
    element.addEventListener('touchend', holdStill, options);
    element.addEventListener('contextmenu', holdStill, options);
    element.addEventListener('click', swallow, options);
    return () => listening.abort();
  }, [area]);

  return () => void (claimed.current = true);
}
