// For the web only. A browser waits a tenth of a second before it calls a touched button :active,
// so a plain tap could be over without ever having shown.
let pressed: Element | null = null;

function showPressed(button: Element | null): void {
  pressed?.removeAttribute('data-pressed');
  button?.setAttribute('data-pressed', '');
  pressed = button;
}

const early = { capture: true, passive: true };
addEventListener(
  'touchstart',
  ({ target }) => showPressed((target as Element).closest('.touchable')),
  early,
);
for (const ending of ['touchmove', 'touchend', 'touchcancel']) {
  addEventListener(ending, () => showPressed(null), early);
}
