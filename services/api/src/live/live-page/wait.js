/* global location */
// A link is made on the coach's phone, so a family can open it before the server has heard of it.
const ASK_EVERY_MS = 4000;

async function ask() {
  const reply = await fetch(`/api${location.pathname}`).catch(() => undefined);
  if (reply?.ok) location.reload();
  else setTimeout(ask, ASK_EVERY_MS);
}

setTimeout(ask, ASK_EVERY_MS);
