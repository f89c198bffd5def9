// For the web only. A browser waits a tenth of a second before it calls a touched button :active,
// so a plain tap could be over without ever having shown.

/** So that even the quickest tap is seen, as it is on phones. */
const LINGER_MS = 80;

let pressed: Element | null = null;
let release: ReturnType<typeof setTimeout> | undefined;

function showPressed(button: Element | null): void {
  clearTimeout(release);
  pressed?.removeAttribute('data-pressed');
  button?.setAttribute('data-pressed', '');
  pressed = button;
}

const early = { capture: true, passive: true };
const showNone = (): void => showPressed(null);
addEventListener(
  'touchstart',
  ({ target }) => showPressed((target as Element).closest('.touchable')),
  early,
);
addEventListener('touchend', () => (release = setTimeout(showNone, LINGER_MS)), early);
addEventListener('touchmove', showNone, early);
addEventListener('touchcancel', showNone, early);
