/* global document, location */
const byId = (id) => document.getElementById(id);

let report;
/** How far the server's clock is ahead of this device's. */
let offset = 0;
let version = 0;

function element(tag, text, className = '') {
  return Object.assign(document.createElement(tag), { textContent: text, className });
}

function setText(id, text) {
  // Writing the same score again would make a screen reader say it again.
  if (byId(id).textContent !== String(text)) byId(id).textContent = text;
}

function heardText(now) {
  const { status, kickOff, lastHeardAt } = report;
  if (status === 'cancelled') return 'This match has been cancelled.';
  if (status === 'scheduled') {
    const when = new Date(kickOff).toLocaleString([], { dateStyle: 'full', timeStyle: 'short' });
    return `Kick-off is on ${when}. This page updates by itself.`;
  }
  const minutes = Math.floor((now - lastHeardAt) / 60_000);
  const ago = minutes < 60 ? `${minutes} min ago` : `${Math.floor(minutes / 60)} h ago`;
  return `Last heard from the touchline ${minutes < 1 ? 'just now' : ago}.`;
}

function tick() {
  const now = Date.now() + offset;
  if (now >= report.expiresAt) return leave();
  setText('heard', heardText(now));
  byId('clock').hidden = !report.clock;
  if (!report.clock) return;
  const { running, displayMs, since } = report.clock;
  const seconds = Math.floor((displayMs + (running ? Math.max(0, now - since) : 0)) / 1000);
  setText('clock', `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
}

function subText({ on, off }) {
  if (on && off) return `${on} on for ${off}`;
  return on ? `${on} on` : `${off} off`;
}

/** The latest first. */
function showList(id, items, cellsOf) {
  const lines = items.map((item) => {
    const line = element('li', '');
    line.append(...cellsOf(item));
    return line;
  });
  byId(id).hidden = lines.length === 0;
  byId(id).lastElementChild.replaceChildren(...lines.reverse());
}

function show(next) {
  if (next.version < version) return;
  report = next;
  version = next.version;
  offset = next.now - Date.now();

  const { team, opponent, score, status, scores, subs } = report;
  document.title = `${team} ${score.us}–${score.them} ${opponent}`;
  document.body.dataset.status = status;
  const texts = { title: `${team} v ${opponent}`, status: report.statusText, team, opponent };
  for (const [id, text] of Object.entries({ ...texts, ...score })) setText(id, text);
  byId('us').classList.toggle('leads', score.us > score.them);
  byId('them').classList.toggle('leads', score.them > score.us);

  showList('scores', scores, ({ time, name, side, score: after }) => [
    element('b', time),
    element('span', `${name} · ${side === 'us' ? team : opponent}`, side),
    element('b', `${after.us}–${after.them}`, 'running'),
  ]);
  showList('subs', subs, (sub) => [element('b', sub.time), element('span', subText(sub))]);
  tick();
}

/** The server's page says whether the link has expired or been replaced. */
function leave() {
  clearInterval(ticking);
  location.reload();
}

const ticking = setInterval(tick, 500);
show(JSON.parse(document.querySelector('main').dataset.report));

const { io } = await import('./socket.io.js');
const socket = io('/live', {
  transports: ['websocket'],
  reconnectionDelayMax: 3000,
  auth: { slug: location.pathname.split('/').pop() },
});
socket.on('report', show);
socket.on('connect', () => {
  // A server restored from a backup counts from a lower version.
  version = 0;
  byId('dropped').hidden = true;
});
socket.on('connect_error', () => (byId('dropped').hidden = false));
socket.on('disconnect', (reason) => {
  if (reason === 'io server disconnect') leave();
  else byId('dropped').hidden = false;
});
